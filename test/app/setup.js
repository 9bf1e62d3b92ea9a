jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  ...jest.requireActual('react-native-localize/mock/jest'),
  // The library returns one of the tags that it is given; its mock always returns `en-US`.
  findBestLanguageTag: () => ({ languageTag: 'en', isRTL: false }),
}));
