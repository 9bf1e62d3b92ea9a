import { addEventListener } from '@react-native-community/netinfo';
import { createNetwork } from './createNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  addEventListener.mockImplementation(emitState => emitState({ isConnected }));
  const listener = jest.fn();

  createNetwork().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('unsubscribes from the library', () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValue(removeListener);

  createNetwork().subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
