jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  ...jest.requireActual('react-native-localize/mock/jest'),
  // The library returns one of the tags that it is given; its mock always returns `en-US`.
  findBestLanguageTag: () => ({ languageTag: 'en', isRTL: false }),
}));

// The preset's Modal never reports the dismissal that iOS reports.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Platform } = jest.requireActual('react-native');
  const { default: PresetModal } = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/Modal',
  );

  class Modal extends PresetModal {
    componentDidUpdate({ visible: wasVisible }) {
      if (Platform.OS === 'ios' && wasVisible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

// react-native-modal calls these two methods, which React Native keeps as deprecated no-ops.
Object.defineProperty(
  jest.requireActual('react-native'),
  'InteractionManager',
  {
    value: {
      createInteractionHandle: () => -1,
      clearInteractionHandle: () => undefined,
    },
  },
);
