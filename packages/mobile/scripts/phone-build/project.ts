// Locates the app's project and runs the React Native CLI in it.

import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/phone');
/** The Gradle and Xcode projects expect dependencies in this hoisted directory. */
export const NODE_MODULES_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  '../../node_modules'
);

/** Returns the command's standard output, and throws if it fails. */
export function runReactNativeCli(commandArguments: string[]): string {
  const cliPath = path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}
