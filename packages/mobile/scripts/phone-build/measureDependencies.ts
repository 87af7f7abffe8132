import type { Bundle } from './buildBundle';

interface DependencySize {
  name: string;
  byteCount: number;
}

/** Metro starts each module on a new line, with a call to `__d`. */
const MODULE_START_PATTERN = /^(?=__d\()/m;
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns the size of each npm package in the bundle, largest first. */
export function measureDependencies({
  code,
  sourcePaths,
}: Bundle): DependencySize[] {
  // The polyfills precede the first module, in the code and in `sourcePaths`.
  const moduleCodes = code.split(MODULE_START_PATTERN).slice(1);
  const modulePaths = sourcePaths.slice(-moduleCodes.length);

  const byteCounts = new Map<string, number>();
  moduleCodes.forEach((moduleCode, index) => {
    const name = modulePaths[index]?.match(PACKAGE_NAME_PATTERN)?.[1];
    if (name) {
      byteCounts.set(
        name,
        (byteCounts.get(name) ?? 0) + Buffer.byteLength(moduleCode)
      );
    }
  });
  return [...byteCounts]
    .map(([name, byteCount]) => ({ name, byteCount }))
    .sort((first, second) => second.byteCount - first.byteCount);
}
