import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Paths are relative to the repository root, where npm runs scripts. */
export const OUTPUT_DIRECTORY = 'build/native';
export const IOS_SOURCE_DIRECTORY = 'ios/Firmday';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main/java';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Lists the files under `directory`, at any depth, whose names match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => pattern.test(path.basename(relativePath)))
    .map(relativePath => path.join(directory, relativePath));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns the command's standard output. Throws, with its standard error, when it fails. */
export function runReactNative(args: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    { encoding: 'utf8', stdio: 'pipe' },
  );
}
