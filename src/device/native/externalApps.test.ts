import { Linking, Platform } from 'react-native';
import { externalApps } from './externalApps';

test.each([
  ['ios', 'maps://?daddr=45.46,9.19'],
  ['android', 'geo:45.46,9.19?q=45.46,9.19'],
])('opens directions on %s', async (platform, url) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await externalApps.openDirections({ lat: 45.46, lng: 9.19 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('opens the dialer', async () => {
  await externalApps.openDialer('+390212345678');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+390212345678');
});

test('rejects when the device has no dialer', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await expect(externalApps.openDialer('+390212345678')).rejects.toThrow(
    'No handler',
  );
});

test('opens the settings of the app', async () => {
  await externalApps.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
