const MEGABYTE = 1024 * 1024;

/** A road farther than this from a point is not the road of that point. */
const MAX_ROAD_DISTANCE_M = 1_000;

function defineCostingLimits(maxDistanceM: number): object {
  return {
    max_distance: maxDistanceM,
    max_locations: 2,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
  };
}

/**
 * Valhalla's `build_config` needs Python, so the configuration is written here. It holds the
 * settings that matter to a commute, and the keys without which an Actor does not start.
 */
export function createValhallaConfig(tileDirectory: string): object {
  return {
    // Valhalla logs coordinates, which the server must not record.
    logging: { type: '' },
    // The cache size applies to each thread of Node's pool.
    mjolnir: { tile_dir: tileDirectory, max_cache_size: 256 * MEGABYTE },
    loki: {
      actions: ['route'],
      service_defaults: {
        // The default, 35 km, would return a route from somewhere else.
        search_cutoff: MAX_ROAD_DISTANCE_M,
        radius: 0,
        minimum_reachability: 50,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1_000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2_000 } },
    service_limits: {
      auto: defineCostingLimits(300_000),
      bicycle: defineCostingLimits(100_000),
      pedestrian: defineCostingLimits(50_000),
      skadi: { max_shape: 0, min_resample: 10 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 0,
    },
  };
}
