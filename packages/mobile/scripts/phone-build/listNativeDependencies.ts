import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { NODE_MODULES_DIRECTORY, PROJECT_DIRECTORY } from './project';

export interface PackageManifest {
  name: string;
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function readManifest(directory: string): PackageManifest {
  const json = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return JSON.parse(json) as PackageManifest;
}

function hasNativeCode(directory: string): boolean {
  return readdirSync(directory).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec')
  );
}

/** Finds the app's native libraries by their files, independently of autolinking. */
export function listNativeDependencies(): PackageManifest[] {
  const { dependencies = {} } = readManifest(PROJECT_DIRECTORY);
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .map(name => path.join(NODE_MODULES_DIRECTORY, name))
    .filter(hasNativeCode)
    .map(readManifest);
}
