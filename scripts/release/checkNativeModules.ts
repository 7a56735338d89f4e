import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { assertNone, PLATFORMS, runReactNative, type PhonePlatform } from './project';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> } | undefined>;
}

function getPackageDirectory(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', name);
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** The app's direct dependencies that contain native code. */
export function listNativePackages(): string[] {
  return Object.keys(readManifest(PROJECT_DIRECTORY).dependencies).filter(name =>
    existsSync(path.join(getPackageDirectory(name), 'android')),
  );
}

export function checkAutolinking(nativePackages: string[]): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  for (const platform of PLATFORMS) {
    assertNone(
      nativePackages.filter(name => !dependencies[name]?.platforms[platform]),
      `Not linked on ${platform}`,
    );
  }
  assertNone(
    Object.keys(dependencies).filter(name => !nativePackages.includes(name)),
    'Linked, but not in dependencies',
  );
}

/** Returns the number of generated specs. Other packages ship theirs or use the interop layer. */
export function checkCodegen(nativePackages: string[], outputDirectory: string): number {
  const specNames = nativePackages
    .flatMap(name => readManifest(getPackageDirectory(name)).codegenConfig ?? [])
    .filter(config => !config.includesGeneratedCode)
    .map(config => config.name);
  for (const platform of PLATFORMS) {
    const platformDirectory = path.join(outputDirectory, `codegen-${platform}`);
    runReactNative(['codegen', '--platform', platform, '--outputPath', platformDirectory]);
    const generatedPaths = readdirSync(platformDirectory, { recursive: true, encoding: 'utf8' });
    assertNone(
      specNames.filter(
        specName => !generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      ),
      `Codegen wrote nothing on ${platform} for`,
    );
  }
  return specNames.length;
}
