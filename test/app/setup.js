jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock/jest'),
);
