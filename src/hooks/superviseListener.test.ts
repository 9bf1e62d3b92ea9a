import { focusManager, onlineManager } from '@tanstack/react-query';

import { superviseListener } from './superviseListener';

let stopListener;

function startListener() {
  const listener = { observers: [], error: null, onCurrentData: jest.fn() };
  stopListener = superviseListener(
    observer => {
      listener.observers.push(observer);
      return () => undefined;
    },
    {
      onCurrentData: listener.onCurrentData,
      onErrorChange: error => (listener.error = error),
    },
  );
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(() => {
  stopListener();
  jest.useRealTimers();
});

test('reports server_unreachable after 10 seconds without a snapshot', () => {
  const listener = startListener();

  jest.advanceTimersByTime(10_000);

  expect(listener.error).toMatchObject({ code: 'server_unreachable' });
});

test('clears the timeout error when a snapshot arrives', () => {
  const listener = startListener();
  jest.advanceTimersByTime(10_000);

  listener.observers[0].onData([]);

  expect(listener.error).toBeNull();
});

test('does not count time in the background towards the timeout', () => {
  const listener = startListener();

  focusManager.setFocused(false);
  jest.advanceTimersByTime(60_000);
  focusManager.setFocused(true);

  expect(listener.error).toBeNull();
});

test('reports the last snapshot as current once, when the connection is lost', () => {
  const { observers, onCurrentData } = startListener();
  observers[0].onData('snapshot');

  observers[0].onDisconnect();
  observers[0].onDisconnect();

  expect(onCurrentData.mock.calls).toEqual([['snapshot'], ['snapshot']]);
});

test('restarts a failed listener when the network returns', () => {
  const { observers } = startListener();
  observers[0].onError(new Error('permission-denied'));

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(observers).toHaveLength(2);
});
