import type { Coordinates } from '@corsia/domain';

/** Each call rejects when no installed app can handle it. */
export interface ExternalApps {
  /** Opens this app's page in the system Settings. */
  openSettings: () => Promise<void>;
  openDirections: (destination: Coordinates) => Promise<void>;
  /** `phoneNumber` is in E.164 format. */
  openDialer: (phoneNumber: string) => Promise<void>;
}
