import { calculateGreatCircleKm, type Coordinates } from '../geo';

/** A line through a gulf or a lake, which no road crosses. */
interface WaterBarrier {
  name: string;
  /** On land, where the road goes round the water. */
  bypass: Coordinates;
  /** In the water, or beyond it in another country. */
  end: Coordinates;
}

// prettier-ignore
const WATER_BARRIERS: WaterBarrier[] = [
  { name: 'Gulf of Trieste', bypass: { lat: 45.82, lng: 13.5 }, end: { lat: 45.3, lng: 13.3 } },
  { name: 'Gulf of Venice', bypass: { lat: 45.45, lng: 12.2 }, end: { lat: 44.4, lng: 16 } },
  { name: 'Romagna coast', bypass: { lat: 44.14, lng: 12.3 }, end: { lat: 44.8, lng: 13.6 } },
  { name: 'Gulf of Genoa', bypass: { lat: 44.43, lng: 8.8 }, end: { lat: 42.5, lng: 8.9 } },
  { name: 'Gulf of Taranto', bypass: { lat: 40.45, lng: 16.8 }, end: { lat: 38.8, lng: 18.3 } },
  { name: 'Gulf of Corigliano', bypass: { lat: 39.72, lng: 16.45 }, end: { lat: 39.8, lng: 17.3 } },
  { name: 'Gulf of Policastro', bypass: { lat: 40.1, lng: 15.72 }, end: { lat: 39, lng: 14 } },
  { name: "Gulf of Sant'Eufemia", bypass: { lat: 38.88, lng: 16.25 }, end: { lat: 38.9, lng: 14.5 } },
  { name: 'Gulf of Castellammare', bypass: { lat: 37.98, lng: 12.88 }, end: { lat: 38.5, lng: 12.95 } },
  { name: 'Lower Lake Garda', bypass: { lat: 45.43, lng: 10.62 }, end: { lat: 45.72, lng: 10.73 } },
  { name: 'Lower Lake Maggiore', bypass: { lat: 45.72, lng: 8.58 }, end: { lat: 45.94, lng: 8.595 } },
];

type Segment = [start: Coordinates, end: Coordinates];

/** The cross product: positive when `point` is left of the segment's line, and negative when it is right of it. */
function calculateSide([start, end]: Segment, point: Coordinates): number {
  return (
    (end.lng - start.lng) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lng - start.lng)
  );
}

function areEndsOnOppositeSides([start, end]: Segment, line: Segment): boolean {
  return calculateSide(line, start) * calculateSide(line, end) < 0;
}

function areIntersecting(first: Segment, second: Segment): boolean {
  return (
    areEndsOnOppositeSides(first, second) &&
    areEndsOnOppositeSides(second, first)
  );
}

/** The great-circle distance, by way of the bypass of each barrier that the line would cross. */
export function calculateOverlandKm(
  origin: Coordinates,
  destination: Coordinates,
  barriers = WATER_BARRIERS,
): number {
  const bypassDistancesKm = barriers
    .filter(({ bypass, end }) =>
      areIntersecting([origin, destination], [bypass, end]),
    )
    .map(barrier => {
      const otherBarriers = barriers.filter(other => other !== barrier);
      return (
        calculateOverlandKm(origin, barrier.bypass, otherBarriers) +
        calculateOverlandKm(barrier.bypass, destination, otherBarriers)
      );
    });
  return bypassDistancesKm.length > 0
    ? Math.min(...bypassDistancesKm)
    : calculateGreatCircleKm(origin, destination);
}
