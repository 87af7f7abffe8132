// Gradle and Xcode run this before a release build, with .env in the environment.

import { parseBuildConfig } from '../src/adapters/native/parseBuildConfig';

try {
  parseBuildConfig(process.env, 'release');
} catch (error) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
