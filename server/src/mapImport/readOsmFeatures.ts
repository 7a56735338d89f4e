import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { OsmFeature } from './extractPlaces';
import { readProgramOutput, runProgram } from './runProgram';

/** Yields the named features of an OpenStreetMap file. Needs osmium-tool. */
export async function* readOsmFeatures(osmFile: string): AsyncGenerator<OsmFeature> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'zhuxing-osm-'));
  try {
    // The export keeps every node's position in memory, so unnamed features are dropped first.
    const namedFeaturesFile = path.join(temporaryDirectory, 'named.osm.pbf');
    await runProgram('osmium', ['tags-filter', osmFile, 'nwr/name', '--output', namedFeaturesFile]);
    const formatOptions = [
      '--output-format',
      'geojsonseq',
      '--format-option',
      'print_record_separator=false',
    ];
    for await (const line of readProgramOutput('osmium', [
      'export',
      namedFeaturesFile,
      ...formatOptions,
    ])) {
      yield JSON.parse(line) as OsmFeature;
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
