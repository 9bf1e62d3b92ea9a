import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop before it unmounts, so timers would fire outside act().
afterEach(cleanupAsync);
