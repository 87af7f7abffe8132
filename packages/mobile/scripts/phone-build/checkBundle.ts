import assert from 'node:assert';
import path from 'node:path';
import type { Bundle } from './buildBundle';
import { measureDependencies } from './measureDependencies';
import { type Platform, PROJECT_DIRECTORY } from './project';

const MAX_BUNDLE_BYTES = 4_500_000;
const REPORTED_DEPENDENCY_COUNT = 5;
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|e2e|benchmarks|scripts)\/|\.test\.tsx?$|\/react-native-web\//;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Prints the bundle's size. Throws if it is too large or contains development code. */
export function checkBundle(platform: Platform, bundle: Bundle): void {
  const bundleBytes = Buffer.byteLength(bundle.code);
  console.log(`${platform} bundle: ${formatMegabytes(bundleBytes)}`);
  const largestDependencies = measureDependencies(bundle).slice(
    0,
    REPORTED_DEPENDENCY_COUNT
  );
  for (const { name, byteCount } of largestDependencies) {
    console.log(`  ${formatMegabytes(byteCount)}  ${name}`);
  }

  const developmentPaths = bundle.sourcePaths
    .map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath))
    .filter(sourcePath => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
  assert(
    developmentPaths.length === 0,
    `The ${platform} bundle contains development code: ${developmentPaths.join(', ')}`
  );
  assert(
    bundleBytes <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bundleBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`
  );
}
