import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildBoundaries } from './catalogs/buildBoundaries';
import { buildCities } from './catalogs/buildCities';
import { readRegions } from './catalogs/readRegions';
import { PROJECT_DIRECTORY } from './projectDirectory';

/** One element a line keeps the files small and their diffs readable. */
function writeJsonArray(relativePath: string, elements: readonly unknown[]): void {
  const lines = elements.map(element => JSON.stringify(element)).join(',\n');
  writeFileSync(path.join(PROJECT_DIRECTORY, relativePath), `[\n${lines}\n]\n`);
  console.log(`Wrote ${elements.length} entries to ${relativePath}`);
}

const regions = readRegions();
writeJsonArray('common/data/cities.json', buildCities(regions));
writeJsonArray('common/data/city-boundaries.json', buildBoundaries(regions));
