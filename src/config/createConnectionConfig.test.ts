import { createConnectionConfig } from './createConnectionConfig';

const SETTINGS = {
  firebaseApiKey: 'api-key',
  firebaseAppId: 'app-id',
  firebaseProjectId: 'corsia-live',
  googleMapsAndroidApiKey: 'maps-key',
};

test('derives the Functions origin from the project id', () => {
  expect(createConnectionConfig(SETTINGS).functionsOrigin).toBe(
    'https://europe-west1-corsia-live.cloudfunctions.net',
  );
});

test('names every setting that has no value', () => {
  expect(() =>
    createConnectionConfig({
      ...SETTINGS,
      firebaseApiKey: '',
      firebaseAppId: ' ',
    }),
  ).toThrow(
    'src/config/production.json has no value for firebaseApiKey, firebaseAppId',
  );
});
