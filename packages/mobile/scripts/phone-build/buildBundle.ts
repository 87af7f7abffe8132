import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  NODE_MODULES_DIRECTORY,
  OUTPUT_DIRECTORY,
  type Platform,
  runReactNativeCli,
} from './project';

export interface Bundle {
  /** Minified JavaScript. */
  code: string;
  /** The absolute path of each polyfill, then of each module, in bundle order. */
  sourcePaths: string[];
}

const HERMESC_PATH = path.join(
  NODE_MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

/** Writes the release bundle, its source map and its Hermes bytecode. */
export function buildBundle(platform: Platform): Bundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    // As in the native builds: cached modules can predate babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // `-w` matches the native builds: hermesc warns about every runtime global.
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: sourceMap.sources,
  };
}
