import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, readText, runReactNative } from './project';

const MAX_BYTECODE_BYTES = 4_800_000;
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'test',
  '__tests__',
  'e2e',
  'benchmarks',
];

function compileBytecode(bundlePath: string): string {
  const compilerPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    compilerPath,
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'pipe' },
  );
  return bytecodePath;
}

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readText(sourceMapPath),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

/** Bundles and compiles index.js as a release build does. */
export function checkReleaseBundle(platform: 'ios' | 'android'): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const problems = listDevelopmentSources(sourceMapPath).map(
    source => `the bundle contains ${source}`,
  );

  const byteCount = statSync(compileBytecode(bundlePath)).size;
  console.log(`  ${platform} bytecode: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecode size ${byteCount} exceeds maximum ${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}
