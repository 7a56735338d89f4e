import { joinQuantity, type Formatters } from './formatters';

/** 420 m or 2.4 km. */
export function formatDistance(formatters: Formatters, distanceM: number): string {
  return joinQuantity(
    distanceM < 1_000
      ? formatters.formatMetres(distanceM)
      : formatters.formatKilometres(distanceM / 1_000),
  );
}
