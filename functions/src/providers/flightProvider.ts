export interface FlightProvider {
  /** `date` is `YYYY-MM-DD`. Resolves to `null` for an unknown flight. */
  getStatus: (flightNumber: string, date: string) => Promise<unknown>;
}
