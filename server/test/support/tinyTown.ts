const GRID_OFFSETS_KM = [0, 1, 2, 3, 4, 5, 6];

/**
 * An invented town, as features with positions in kilometres: a 6 km grid of main roads, a footpath
 * across its first block, a road on an island 10 km to the east, and a few places.
 */
export const TINY_TOWN = [
  ...GRID_OFFSETS_KM.flatMap(offset => [
    {
      tags: { highway: 'primary', name: `纬${offset}路` },
      positions: GRID_OFFSETS_KM.map(east => [east, offset]),
    },
    {
      tags: { highway: 'primary', name: `经${offset}路` },
      positions: GRID_OFFSETS_KM.map(north => [offset, north]),
    },
  ]),
  {
    tags: { highway: 'footway' },
    positions: [
      [0, 0],
      [1, 1],
    ],
  },
  {
    tags: { highway: 'residential', name: '环岛路' },
    positions: [
      [16, 0],
      [17, 0],
    ],
  },
  { tags: { railway: 'station', station: 'subway', name: '市民中心' }, positions: [[3.1, 3.1]] },
  {
    tags: { landuse: 'residential', name: '春江花园' },
    positions: [
      [1.2, 1.2],
      [1.8, 1.2],
      [1.8, 1.8],
      [1.2, 1.8],
      [1.2, 1.2],
    ],
  },
];
