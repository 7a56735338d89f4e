import { seriesColors } from '../../constants/theme';

/** `index` is the position in `selectDestinations`. Two phones can together exceed the limit. */
export function getDestinationColor(index: number): string {
  return seriesColors[index % seriesColors.length];
}
