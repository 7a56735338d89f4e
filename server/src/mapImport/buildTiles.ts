import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { readProgramOutput, runProgram } from './runProgram';

/** Valhalla logs such a line at the end of each stage. */
const STAGE_END_PATTERN = /\[TIMING\] .*\/(\w+)\.cc::(\w+) took/;

/** Builds Valhalla's routing tiles for `osmFile` in `tileDirectory`. */
export async function buildTiles(
  osmFile: string,
  tileDirectory: string,
  onStageEnd: (stageName: string) => void,
): Promise<void> {
  // `valhalla build_tiles` exits with 0 when the builder crashes or is killed, so run it directly.
  const builder = path.join(
    await runProgram('valhalla', ['print_bin_path']),
    'valhalla_build_tiles',
  );
  const config = {
    logging: { type: 'std_out', color: false },
    mjolnir: { tile_dir: tileDirectory },
  };
  for await (const line of readProgramOutput(builder, [
    '--inline-config',
    JSON.stringify(config),
    osmFile,
  ])) {
    const stage = STAGE_END_PATTERN.exec(line);
    if (stage) onStageEnd(stage.slice(1).join(' '));
  }
  const fileNames = await readdir(tileDirectory, { recursive: true });
  if (!fileNames.some(fileName => fileName.endsWith('.gph'))) {
    throw new Error(`${osmFile} must contain roads, but no routing tile was built`);
  }
}
