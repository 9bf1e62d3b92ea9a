export type IdentityStatus = 'none' | 'pending' | 'verified' | 'rejected';

export interface IdentityCheck {
  id: string;
  userId: string;
  status: Exclude<IdentityStatus, 'none'>;
  createdAt: number;
}

export interface IdentityCollections {
  identityChecks: IdentityCheck;
}
