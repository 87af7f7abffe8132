import assert from 'node:assert';
import type { PackageManifest } from './listNativeDependencies';
import { type Platform, PLATFORMS, runReactNativeCli } from './project';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

export function checkAutolinking(nativeDependencies: PackageManifest[]): void {
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  for (const { name } of nativeDependencies) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `Autolinking does not find ${name} on ${platform}`
      );
    }
  }
  console.log(
    `Autolinking: ${nativeDependencies.length} libraries on both platforms`
  );
}
