import path from 'node:path';
import {
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
} from './project';

const PROJECT_PATH = 'ios/Firmday.xcodeproj/project.pbxproj';

function listFileNames(directory: string, pattern: RegExp): string[] {
  return listFiles(directory, pattern).map(filePath => path.basename(filePath));
}

/** Compares the files on disk with those of a build phase that match `pattern`. */
function checkBuildPhase(
  phase: 'Sources' | 'Resources',
  directory: string,
  pattern: RegExp,
): string[] {
  const expected = listFileNames(directory, pattern);
  const actual = findCaptures(
    readText(PROJECT_PATH),
    new RegExp(`/\\* (\\S+) in ${phase} \\*/,$`, 'gm'),
  ).filter(name => pattern.test(name));
  return [
    ...expected
      .filter(name => !actual.includes(name))
      .map(name => `${name} is not in the ${phase} build phase`),
    ...actual
      .filter(name => !expected.includes(name))
      .map(name => `${name} is in the ${phase} build phase but not on disk`),
  ];
}

export function checkXcodeProject(): string[] {
  const infoPlist = readText(`${IOS_SOURCE_DIRECTORY}/Info.plist`);
  return [
    ...checkBuildPhase('Sources', IOS_SOURCE_DIRECTORY, /\.(swift|mm)$/),
    ...checkBuildPhase('Resources', 'assets/fonts', /\.ttf$/),
    ...listFileNames('assets/fonts', /\.ttf$/)
      .filter(name => !infoPlist.includes(`<string>${name}</string>`))
      .map(name => `${name} is not in UIAppFonts of Info.plist`),
  ];
}
