import { execFileSync } from 'node:child_process';

/** Returns the command's standard output, and throws when it fails. */
export function runReactNativeCli(
  command: string,
  options: Record<string, string> = {},
): string {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync('npx', ['react-native', command, ...optionArguments], {
    encoding: 'utf8',
  });
}
