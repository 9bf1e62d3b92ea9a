import type { FlightStatus } from '@corsia/domain';

/** A delayed or landed flight reported without an estimate keeps its last one, so that the pickup does not move back. */
export function resolveEstimatedArrival(
  { status, estimatedArr }: Pick<FlightStatus, 'status' | 'estimatedArr'>,
  previous: FlightStatus | undefined,
): number | null {
  const keepsEstimate = status === 'delayed' || status === 'landed';
  return (
    estimatedArr ?? (keepsEstimate ? (previous?.estimatedArr ?? null) : null)
  );
}
