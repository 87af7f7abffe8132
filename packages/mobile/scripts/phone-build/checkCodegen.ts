import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { PackageManifest } from './listNativeDependencies';
import { OUTPUT_DIRECTORY, type Platform, runReactNativeCli } from './project';

export function checkCodegen(
  platform: Platform,
  nativeDependencies: PackageManifest[]
): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const fileNames = readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  }).map(entry => entry.name);
  const specNames = nativeDependencies.flatMap(({ codegenConfig }) =>
    codegenConfig && !codegenConfig.includesGeneratedCode
      ? [codegenConfig.name]
      : []
  );
  for (const specName of specNames) {
    assert(
      fileNames.includes(`${specName}.h`),
      `Codegen did not write ${specName}.h on ${platform}`
    );
  }
  console.log(`${platform} codegen: ${specNames.length} libraries`);
}
