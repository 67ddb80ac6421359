// Runs the steps of a release build that need neither the Android SDK nor Xcode.
import { rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildBundle } from './buildBundle';
import { checkAutolinking } from './checkAutolinking';
import { checkCodegen } from './checkCodegen';
import { compileBytecode } from './compileBytecode';

const OUTPUT_DIRECTORY = path.resolve('build/release');
const MAX_BYTECODE_MEGABYTES = 6;

function getMegabytes(filePath: string): number {
  return statSync(filePath).size / 1e6;
}

function checkBundle(platform: string): void {
  const bundlePath = buildBundle(
    platform,
    path.join(OUTPUT_DIRECTORY, platform),
  );
  console.log(
    `${platform}: ${getMegabytes(bundlePath).toFixed(2)} MB of unminified JavaScript`,
  );

  const bytecodePath = compileBytecode(bundlePath);
  if (!bytecodePath) {
    console.warn(
      `${platform}: bytecode not checked, because hermesc has no ${process.platform}-${process.arch} build`,
    );
    return;
  }
  const bytecodeMegabytes = getMegabytes(bytecodePath);
  console.log(
    `${platform}: ${bytecodeMegabytes.toFixed(2)} MB of Hermes bytecode`,
  );
  if (bytecodeMegabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
    );
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
checkCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'));
checkBundle('android');
checkBundle('ios');
