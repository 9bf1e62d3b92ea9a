import type { Coordinates } from '@corsia/domain';

const SEGMENT_COUNT = 32;
/** Sideways offset at the middle of a leg, as a fraction of its length. */
const ARC_HEIGHT_RATIO = 0.12;

function createLegArc(start: Coordinates, end: Coordinates): Coordinates[] {
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const northwardSign = lngSpan < 0 ? -1 : 1;

  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / SEGMENT_COUNT;
    const offset =
      northwardSign * ARC_HEIGHT_RATIO * 4 * progress * (1 - progress);
    return {
      lat: start.lat + latSpan * progress + lngSpan * offset,
      lng: start.lng + lngSpan * progress - latSpan * offset,
    };
  });
}

/** The app has no road geometry, and an arc does not look like a claim to follow the roads. */
export function createRouteArc(route: Coordinates[]): Coordinates[] {
  return route.flatMap((start, index) => {
    const end = route[index + 1];
    return end ? createLegArc(start, end) : [];
  });
}
