import type { FlightStatus } from '@corsia/domain';

export interface FlightProvider {
  /**
   * `date` is the Rome date of the scheduled arrival, `YYYY-MM-DD`. Resolves to `null` for an
   * unknown flight, and rejects when the source fails or times out.
   */
  getStatus: (
    flightNumber: string,
    date: string,
  ) => Promise<FlightStatus | null>;
}
