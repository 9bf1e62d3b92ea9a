for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
  if (!process.env[name]) {
    throw new Error(
      `${name} is unset; run these tests with npm run test:backend`,
    );
  }
}
