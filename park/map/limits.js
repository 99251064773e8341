// Each limit is many times what the largest real parks need.
export const MAX_FILE_MB = 50;
export const MAX_POINTS = 1_000_000;
export const MAX_OUTLINE_POINTS = 5_000;
export const MAX_SPAN_KM = 10;
export const MAX_PATH_NODES = 300_000;
/** How much path may lie in one spot, about 20 m square. */
export const MAX_OVERLAP = { ways: 250, segments: 2_500 };

/** Why a map file cannot be used. Its message follows the file's name in the park's problems. */
export class MapRefusal extends Error {
  static tooManyPoints() {
    const limit = MAX_POINTS.toLocaleString('en');
    return new MapRefusal(`The map has over ${limit} points. Export only the park's area.`);
  }
}
