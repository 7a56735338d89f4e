import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { findDevelopmentSources } from './findDevelopmentSources';
import { assertNone, runCommand, runReactNative, type PhonePlatform } from './project';

export interface BundleSummary {
  moduleCount: number;
  javaScriptBytes: number;
  bytecodeBytes: number;
}

/** hermes-compiler declares no `bin`. Xcode and Gradle builds use these paths too. */
function getHermescPath(): string {
  const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    hostDirectory,
    'hermesc',
  );
}

/** Bundles and compiles as a native release build does, and throws if development code got in. */
export function buildBundle(platform: PhonePlatform, outputDirectory: string): BundleSummary {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    ...['--entry-file', 'index.js'],
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  if (!sourcePaths.includes('App.tsx')) throw new Error(`${sourceMapPath} does not list App.tsx`);
  assertNone(
    findDevelopmentSources(sourcePaths),
    `The ${platform} bundle contains development code`,
  );

  runCommand(getHermescPath(), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return {
    moduleCount: sources.length,
    javaScriptBytes: statSync(bundlePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}
