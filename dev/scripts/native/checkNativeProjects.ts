/** Checks the native projects as far as is possible without Xcode or the Android SDK. */
import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking } from './checkAutolinking';
import { checkReleaseBundle } from './checkReleaseBundle';
import { checkSyntax } from './checkSyntax';
import { checkTurboModules } from './checkTurboModules';
import { checkXcodeProject } from './checkXcodeProject';
import { OUTPUT_DIRECTORY } from './project';

/** Each check returns the problems that it found. */
const CHECKS: Record<string, () => string[]> = {
  'Swift and Kotlin syntax': checkSyntax,
  'Xcode project': checkXcodeProject,
  TurboModules: checkTurboModules,
  Autolinking: checkAutolinking,
  'iOS release bundle': () => checkReleaseBundle('ios'),
  'Android release bundle': () => checkReleaseBundle('android'),
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [name, runCheck] of Object.entries(CHECKS)) {
  console.log(name);
  for (const problem of runCheck()) {
    console.error(`  error: ${problem}`);
    process.exitCode = 1;
  }
}
