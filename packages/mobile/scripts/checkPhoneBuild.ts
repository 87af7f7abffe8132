// Runs the steps of a native build that need no phone SDK. Output goes to build/.

import { mkdirSync, rmSync } from 'node:fs';
import { buildBundle } from './phone-build/buildBundle';
import { checkAutolinking } from './phone-build/checkAutolinking';
import { checkBundle } from './phone-build/checkBundle';
import { checkCodegen } from './phone-build/checkCodegen';
import { listNativeDependencies } from './phone-build/listNativeDependencies';
import { OUTPUT_DIRECTORY, PLATFORMS } from './phone-build/project';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const nativeDependencies = listNativeDependencies();
checkAutolinking(nativeDependencies);
for (const platform of PLATFORMS) {
  checkCodegen(platform, nativeDependencies);
  checkBundle(platform, buildBundle(platform));
}
