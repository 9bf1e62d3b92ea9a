import type { Agent } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { findLogin, findOrCreateLogin } from './logins';

type RoleContext = Pick<ServerContext, 'auth' | 'clock' | 'database'>;

/** Creates a login without a password when `email` has none. */
export async function grantAgentRole(
  context: RoleContext,
  email: string,
): Promise<Agent> {
  const { uid } = await findOrCreateLogin(context, email);
  const agent: Agent = { id: uid, email, createdAt: context.clock.getNowMs() };
  await context.auth.setCustomUserClaims(uid, { role: 'agent' });
  await context.database.getReference('agents', uid).set(agent);
  return agent;
}

/** Takes effect at once: an ID token that still has the claim fails the check for the agent document. */
export async function revokeAgentRole(
  { auth, database }: RoleContext,
  email: string,
): Promise<void> {
  const login = await findLogin(auth, email);
  if (login?.customClaims?.role !== 'agent') {
    throw new Error(`email ${email} does not have the agent role`);
  }
  await database.getReference('agents', login.uid).delete();
  await auth.setCustomUserClaims(login.uid, null);
}
