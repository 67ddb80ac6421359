import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeCli } from './runReactNativeCli';

const EXPECTED_SYMBOLS = {
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeBillingSpec.java':
    'class NativeBillingSpec',
  'build/generated/ios/ReactCodegen/HourtagSpecs/HourtagSpecs.h':
    '@protocol NativeBillingSpec',
  'build/generated/ios/ReactCodegen/RCTModuleProviders.mm': 'RCTNativeBilling',
};

/** Throws unless codegen generates the billing module's spec for both platforms. */
export function checkCodegen(outputDirectory: string): void {
  runReactNativeCli('codegen', {
    platform: 'all',
    outputPath: outputDirectory,
  });
  for (const [relativePath, symbol] of Object.entries(EXPECTED_SYMBOLS)) {
    const filePath = path.join(outputDirectory, relativePath);
    if (
      !existsSync(filePath) ||
      !readFileSync(filePath, 'utf8').includes(symbol)
    ) {
      throw new Error(`Codegen did not write "${symbol}" to ${filePath}`);
    }
  }
  console.log('codegen: NativeBillingSpec generated for both platforms');
}
