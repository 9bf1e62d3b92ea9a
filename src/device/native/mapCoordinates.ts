import type { Coordinates } from '@corsia/domain';
import type { LatLng, Region } from 'react-native-maps';
import type { MapBounds } from '../mapParts/getViewportBounds';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToRegion({
  south,
  west,
  north,
  east,
}: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
