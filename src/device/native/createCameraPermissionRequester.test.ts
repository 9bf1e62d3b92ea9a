import { VisionCamera } from 'react-native-vision-camera';
import { createCameraPermissionRequester } from './createCameraPermissionRequester';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function setUpPermission(initialStatus, statusAfterPrompt) {
  VisionCamera.cameraPermissionStatus = initialStatus;
  VisionCamera.requestCameraPermission = jest.fn(async () => {
    VisionCamera.cameraPermissionStatus = statusAfterPrompt;
  });
  return createCameraPermissionRequester();
}

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
])(
  'reports a prompt that ends %s as %s',
  async (statusAfterPrompt, permission) => {
    const requestPermission = setUpPermission(
      'not-determined',
      statusAfterPrompt,
    );

    expect(await requestPermission()).toBe(permission);
  },
);

test('reports a restricted camera as denied', async () => {
  expect(await setUpPermission('restricted')()).toBe('denied');
});

test('prompts once although Android would allow a second prompt', async () => {
  const requestPermission = setUpPermission('not-determined', 'not-determined');

  await requestPermission();
  await requestPermission();

  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('notices a permission that was granted in Settings', async () => {
  const requestPermission = setUpPermission('not-determined', 'denied');
  await requestPermission();

  VisionCamera.cameraPermissionStatus = 'authorized';

  expect(await requestPermission()).toBe('granted');
});
