import { existsSync } from 'node:fs';
import { readText, runReactNative } from './project';

type AutolinkingConfig = {
  project: { ios: object | null; android: object | null };
  dependencies: Record<
    string,
    { platforms: { ios: object | null; android: object | null } } | undefined
  >;
};

const PLATFORMS = ['ios', 'android'] as const;

/** Checks that both projects are found, and that each native library links into both. */
export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  const nativeLibraries = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  ).filter(name => existsSync(`node_modules/${name}/android/build.gradle`));

  return PLATFORMS.flatMap(platform => [
    ...(config.project[platform] ? [] : [`no ${platform} project was found`]),
    ...nativeLibraries
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}`),
  ]);
}
