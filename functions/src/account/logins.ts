import type { Auth, UserRecord } from 'firebase-admin/auth';

import type { ServerContext } from '../core/context';

type LoginContext = Pick<ServerContext, 'auth' | 'database'>;

/** Unlike `deleteUser`, succeeds when the login is already gone. */
export async function deleteLogin(auth: Auth, uid: string): Promise<void> {
  const { errors } = await auth.deleteUsers([uid]);
  if (errors[0]) {
    throw new Error(`uid ${uid} was not deleted: ${errors[0].error.code}`);
  }
}

export async function findLogin(
  auth: Auth,
  email: string,
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([{ email }])).users[0];
}

/**
 * Returns the rightful login of `email`, after deleting one that only occupies the address: an
 * unverified login, which anyone could have registered, or that of an interrupted account deletion.
 * Call it only once the caller's ownership of `email` is established.
 */
export async function claimEmailAddress(
  { auth, database }: LoginContext,
  email: string,
): Promise<UserRecord | undefined> {
  const login = await findLogin(auth, email);
  if (!login) {
    return undefined;
  }
  const deletion = await database
    .getReference('accountDeletions', login.uid)
    .get();
  if (login.emailVerified && !deletion.exists) {
    return login;
  }
  await deleteLogin(auth, login.uid);
  return undefined;
}

export async function findOrCreateLogin(
  context: LoginContext,
  email: string,
): Promise<UserRecord> {
  return (
    (await claimEmailAddress(context, email)) ??
    context.auth.createUser({ email, emailVerified: true })
  );
}
