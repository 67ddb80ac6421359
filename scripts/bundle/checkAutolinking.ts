import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { runReactNativeCli } from './runReactNativeCli';

interface CliConfig {
  dependencies: Record<
    string,
    { platforms: { android: unknown; ios: unknown } }
  >;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

/** Throws unless every dependency with native code is autolinked on both platforms. */
export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNativeCli('config'));
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const unlinkedNames = libraryNames.filter(name => {
    const platforms = config.dependencies[name]?.platforms;
    return !platforms?.android || !platforms.ios;
  });
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on both platforms: ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(
    `autolinking: ${libraryNames.length} native libraries on both platforms`,
  );
}
