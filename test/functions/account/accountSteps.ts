export function readLatestCode(backend) {
  return /\b\d{6}\b/.exec(backend.sentEmails.at(-1).subject)[0];
}

export function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Stores a customer together with their verified login. */
export async function saveCustomerWithLogin(backend, overrides) {
  const user = await backend.saveCustomer(overrides);
  await backend.context.auth.createUser({
    uid: user.id,
    email: user.email,
    emailVerified: true,
  });
  return user;
}

export async function listLoginIds(backend) {
  return (await backend.context.auth.listUsers()).users.map(login => login.uid);
}

/** Returns the uid that the custom token signs in. */
export function readTokenUserId({ customToken }) {
  return JSON.parse(
    Buffer.from(customToken.split('.')[1], 'base64url').toString(),
  ).uid;
}
