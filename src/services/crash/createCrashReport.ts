import { Platform } from 'react-native';
import { appConfig } from '../../config/appConfig';
import type { CrashReport } from './CrashSink';

// Matches `at name (location:line:column)` and `at location:line:column`.
const FRAME_PATTERN = /^\s+at (?:(.+?) \()?(?:address at )?(.+):(\d+:\d+)\)?$/;
// Metro starts the query of a bundle URL with `//&`.
const URL_QUERY_PATTERN = /(\?|\/\/&).*/;
const DIRECTORY_PATTERN = /.*[/\\]/;

/** Describes any thrown value by its type and code locations, and by nothing that it contains. */
export function createCrashReport(error: unknown): CrashReport {
  const isError = error instanceof Error;
  return {
    // `error.name` is writable, so it could hold a value; the class name comes from the source.
    errorType: isError ? error.constructor.name : `NonError(${typeof error})`,
    stackFrames: isError ? getFrameLines(error).flatMap(sanitizeFrame) : [],
    appVersion: appConfig.version,
    osName: Platform.OS,
    osVersion: String(Platform.Version),
  };
}

/**
 * Returns the lines after the `name: message` header of the stack. A message line can look like a
 * frame, so a stack whose header cannot be located yields no lines.
 */
function getFrameLines({ name, message, stack }: Error): string[] {
  const stackText = String(stack);
  const headerSuffix = message === '' ? `${name}\n` : `: ${message}\n`;
  const suffixIndex = stackText.indexOf(headerSuffix);
  return suffixIndex === -1
    ? []
    : stackText.slice(suffixIndex + headerSuffix.length).split('\n');
}

/** Removes the directory, which on iOS contains an identifier of the installation. */
function sanitizeFrame(frameLine: string): string[] {
  const match = FRAME_PATTERN.exec(frameLine);
  if (match === null) {
    return [];
  }
  const [, functionName = 'anonymous', location = '', position] = match;
  const fileName = location
    .replace(URL_QUERY_PATTERN, '')
    .replace(DIRECTORY_PATTERN, '');
  return [`${functionName}@${fileName}:${position}`];
}
