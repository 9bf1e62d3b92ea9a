import { type Agent, ApiError, type User } from '@corsia/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';

import type { Database } from './database';

// An ID token outlives a deleted account or a revoked role by up to an hour, so both checks also
// require a live document.

export async function authorizeCustomer(
  database: Database,
  token: DecodedIdToken | undefined,
): Promise<User> {
  if (!token?.email_verified) {
    throw new ApiError(
      'unauthenticated',
      'an ID token with email_verified is required',
    );
  }
  const user = (await database.getReference('users', token.uid).get()).data();
  if (!user) {
    throw new ApiError(
      'unauthenticated',
      `uid ${token.uid} has no user document`,
    );
  }
  return user;
}

export async function authorizeAgent(
  database: Database,
  token: DecodedIdToken | undefined,
): Promise<Agent> {
  if (token?.role !== 'agent') {
    throw new ApiError(
      'forbidden',
      'an ID token with the role "agent" is required',
    );
  }
  const agent = (await database.getReference('agents', token.uid).get()).data();
  if (!agent) {
    throw new ApiError('forbidden', `uid ${token.uid} has no agent document`);
  }
  return agent;
}
