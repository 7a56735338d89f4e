import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './projectDirectory';
import { buildBundle } from './release/buildBundle';
import { checkAutolinking, checkCodegen, listNativePackages } from './release/checkNativeModules';
import { PLATFORMS } from './release/project';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release');

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1024 ** 2).toFixed(1)} MB`;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const nativePackages = listNativePackages();
checkAutolinking(nativePackages);
console.log(`Autolinking: ${nativePackages.length} packages on both platforms`);
console.log(`Codegen: ${checkCodegen(nativePackages, OUTPUT_DIRECTORY)} specs on both platforms`);

for (const platform of PLATFORMS) {
  const { moduleCount, javaScriptBytes, bytecodeBytes } = buildBundle(platform, OUTPUT_DIRECTORY);
  console.log(
    `${platform}: ${moduleCount} modules, ${formatMegabytes(javaScriptBytes)} of JavaScript, ` +
      `${formatMegabytes(bytecodeBytes)} of Hermes bytecode`,
  );
}
