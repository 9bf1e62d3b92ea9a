import { readFirebaseConfig } from './readFirebaseConfig';

test('derives the Functions origin from the project id', () => {
  const config = readFirebaseConfig({
    VITE_FIREBASE_API_KEY: 'api-key',
    VITE_FIREBASE_APP_ID: 'app-id',
    VITE_FIREBASE_PROJECT_ID: 'corsia-live',
  });

  expect(config.functionsOrigin).toBe(
    'https://europe-west1-corsia-live.cloudfunctions.net',
  );
});

test('names every setting that is missing or blank', () => {
  expect(() =>
    readFirebaseConfig({
      VITE_FIREBASE_API_KEY: ' ',
      VITE_FIREBASE_APP_ID: 'app-id',
    }),
  ).toThrow(
    'console/.env has no value for VITE_FIREBASE_API_KEY, VITE_FIREBASE_PROJECT_ID',
  );
});
