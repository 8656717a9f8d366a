import { existsSync } from 'node:fs';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  OUTPUT_DIRECTORY,
  readText,
  runReactNative,
} from './project';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;
const IOS_ONLY_MODULES = ['Apns'];

function readOnlyFile(directory: string, fileName: string): string {
  const filePaths = listFiles(directory, new RegExp(`^${fileName}$`));
  if (filePaths.length !== 1) {
    throw new Error(
      `expected 1 ${fileName} under ${directory}, found ${filePaths.length}`,
    );
  }
  return readText(filePaths[0]);
}

/** Lists Objective-C instance method signatures, with whitespace normalized. */
function listSignatures(source: string): string[] {
  return findCaptures(source, /^(- \([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

function checkIosModule(name: string): string[] {
  const filePath = `${IOS_SOURCE_DIRECTORY}/Modules/${name}Module.mm`;
  if (!existsSync(filePath)) {
    return [`${filePath} is missing`];
  }
  const iosDirectory = `${CODEGEN_DIRECTORY}/build/generated/ios`;
  const [protocol] = findCaptures(
    readOnlyFile(iosDirectory, 'FirmdaySpecs.h'),
    new RegExp(`@protocol Native${name}Spec\\b(.*?)@end`, 'gs'),
  );
  const implemented = listSignatures(readText(filePath));
  const problems = listSignatures(protocol)
    .filter(signature => !implemented.includes(signature))
    .map(signature => `${filePath} does not implement ${signature}`);

  const providers = readOnlyFile(iosDirectory, 'RCTModuleProviders.mm');
  if (!providers.includes(`@"${name}": @"${name}Module"`)) {
    problems.push(`codegenConfig.ios.modulesProvider does not list ${name}`);
  }
  return problems;
}

/** Lists the matches of `pattern`, whose groups are a name and parameters, as `name/arity`. */
function listMethods(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(
    ([, name, parameters]) =>
      `${name}/${parameters.split(',').filter(part => part.trim()).length}`,
  );
}

function checkAndroidModule(name: string): string[] {
  const expected = listMethods(
    readOnlyFile(CODEGEN_DIRECTORY, `Native${name}Spec.java`),
    /public abstract [^(\n]* (\w+)\(([^)]*)\);/g,
  );
  const implemented = listMethods(
    readOnlyFile(ANDROID_SOURCE_DIRECTORY, `${name}Module.kt`),
    /override fun (\w+)\(([^)]*)\)/g,
  );
  const problems = expected
    .filter(method => !implemented.includes(method))
    .map(method => `${name}Module.kt does not implement ${method}`);

  const registry = readOnlyFile(ANDROID_SOURCE_DIRECTORY, 'FirmdayPackage.kt');
  if (!registry.includes(`Native${name}Spec.NAME -> ${name}Module(`)) {
    problems.push(`FirmdayPackage.kt does not register ${name}Module`);
  }
  return problems;
}

/** Runs codegen, and compares each of our modules with the interface generated for it. */
export function checkTurboModules(): string[] {
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  return listFiles('src/native/specs', /^Native\w+\.ts$/)
    .flatMap(filePath => findCaptures(filePath, /Native(\w+)\.ts$/g))
    .flatMap(name => [
      ...checkIosModule(name),
      ...(IOS_ONLY_MODULES.includes(name) ? [] : checkAndroidModule(name)),
    ]);
}
