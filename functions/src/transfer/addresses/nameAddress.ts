import {
  type Address,
  AIRPORTS,
  calculateGreatCircleKm,
  composeAddressLabel,
  type Coordinates,
  getStreet,
  isInsideCircle,
  isSameLocation,
} from '@corsia/domain';

import { findNearestTown, type Geography } from './geography';
import { SITES } from './sites';
import { findTerritory } from './territory';

const AIRPORT_RADIUS_KM = 2;
const TERMINAL_RADIUS_KM = 0.4;
/** A label may name any town whose centre is this near. */
const TOWN_TOLERANCE_KM = 3;
const COORDINATE_DIGITS = 4;

function formatCoordinates({ lat, lng }: Coordinates): string {
  const formatDegrees = (degrees: number): string =>
    `${Math.abs(degrees).toFixed(COORDINATE_DIGITS)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'} ${formatDegrees(lng)} ${lng < 0 ? 'W' : 'E'}`;
}

/** Outside Italy no town is known, so the coordinates stand in for it. */
function findTownName(geography: Geography, point: Coordinates): string {
  if (findTerritory(geography, point) === 'abroad') {
    return formatCoordinates(point);
  }
  const nearestTown = findNearestTown(geography, point);
  const city = geography.towns.find(
    town => town.radiusKm > 0 && isInsideCircle(point, town),
  );
  return city && !isSameLocation(point, nearestTown)
    ? city.name
    : nearestTown.name;
}

/** Names a point that has no label yet. */
export function nameLocation(
  geography: Geography,
  { lat, lng }: Coordinates,
): Address {
  const point = { lat, lng };
  const airport = AIRPORTS.find(
    ({ address }) =>
      calculateGreatCircleKm(point, address) <= TERMINAL_RADIUS_KM,
  );
  return (
    airport?.address ?? {
      ...point,
      label: findTownName(geography, point),
      airportCode: null,
    }
  );
}

function isLabelConsistent({ towns }: Geography, address: Address): boolean {
  const street = getStreet(address);
  return (
    SITES.some(
      site =>
        site.address.label === address.label &&
        isSameLocation(site.address, address),
    ) ||
    towns.some(
      town =>
        address.label.endsWith(town.name) &&
        composeAddressLabel(street, town.name) === address.label &&
        calculateGreatCircleKm(address, town) <=
          Math.max(town.radiusKm, TOWN_TOLERANCE_KM),
    )
  );
}

/** Keeps the street as typed, and corrects a town or an airport code that the coordinates contradict. */
export function nameAddress(geography: Geography, address: Address): Address {
  const airport = AIRPORTS.find(
    candidate => candidate.address.airportCode === address.airportCode,
  );
  if (
    airport &&
    calculateGreatCircleKm(address, airport.address) <= AIRPORT_RADIUS_KM
  ) {
    return { ...address, label: airport.address.label };
  }
  const label = isLabelConsistent(geography, address)
    ? address.label
    : composeAddressLabel(getStreet(address), findTownName(geography, address));
  return { ...address, label, airportCode: null };
}
