import { AppState } from 'react-native';

import { selectUserId } from '@/store/session.slice';

import { createFakeServices } from '../../test/app/fakeServices';
import { createFakeClock } from '../../test/factories/time';
import { createFakeDevice } from '../../test/fakes/device';
import { startAppRuntime } from './startAppRuntime';

const PROFILE_KEY = ['user', 'customer-1', 'profile'];
let device;
let runtime;

beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
});

afterEach(() => {
  runtime.stop();
  jest.useRealTimers();
});

async function launchApp(
  services = createFakeServices({ userId: 'customer-1' }),
) {
  runtime?.stop();
  runtime = await startAppRuntime({
    services,
    device,
    clock: createFakeClock(),
  });
  runtime.queryClient.setQueryDefaults(['user'], {
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
  await jest.runAllTimersAsync();
  return services;
}

async function storeProfile() {
  runtime.queryClient.setQueryData(PROFILE_KEY, 'Giulia');
  await jest.runAllTimersAsync();
}

test('a launch shows the stored customer before Firebase Auth reports', async () => {
  await launchApp();
  await storeProfile();
  const services = createFakeServices();
  services.auth.subscribeToUserId = () => () => undefined;

  await launchApp(services);

  expect([
    selectUserId(runtime.store.getState()),
    runtime.queryClient.getQueryData(PROFILE_KEY),
  ]).toEqual(['customer-1', 'Giulia']);
});

test('sign-out leaves no file of the customer, also with a write pending', async () => {
  const services = await launchApp();
  await storeProfile();
  runtime.queryClient.setQueryData(PROFILE_KEY, 'Giulia Rossi');

  await services.auth.signOut();
  await jest.runAllTimersAsync();

  expect(await device.fileStorage.listFiles('users')).toEqual([]);
});

test("the next customer's cache holds nothing of the first", async () => {
  const services = await launchApp();
  await storeProfile();

  services.setUserId('customer-2');

  expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
});

test.each([
  'state.json',
  'queries.json',
  'users/customer-1/queries.json',
  'users/customer-1/queue/messages.json',
])('starts signed in when %s is truncated', async path => {
  // The query persister logs the file that it discards.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await launchApp();
  await device.fileStorage.writeText(path, '{"formatVersion":1,"cont');

  await launchApp();

  expect(selectUserId(runtime.store.getState())).toBe('customer-1');
});

test('pauses the listeners when the network is lost', async () => {
  const { listeners } = await launchApp();

  device.network.setOnline(false);

  expect(listeners.pauseAll).toHaveBeenCalledTimes(1);
});

test('resumes the listeners on return from the background', async () => {
  const { listeners } = await launchApp();
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('background');
  reportAppState('active');

  expect(listeners.resumeAll).toHaveBeenCalledTimes(1);
});
