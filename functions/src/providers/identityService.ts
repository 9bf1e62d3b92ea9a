import type { IdentityCheck } from '@corsia/domain';

export interface IdentityService {
  startVerification: (check: IdentityCheck) => Promise<void>;
  getStatus: (checkId: string) => Promise<IdentityCheck['status']>;
}
