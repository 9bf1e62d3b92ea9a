import type { Coordinates } from '@corsia/domain';

export type PositionResult =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Location services are off, or no fix arrived before the timeout. */
  | { status: 'unavailable' };

export interface Geolocation {
  /** Shows the system permission prompt when the customer has not answered it. Never rejects. */
  getCurrentPosition: () => Promise<PositionResult>;
}
