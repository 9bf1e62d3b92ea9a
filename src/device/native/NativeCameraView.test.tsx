import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import { createFakeImage } from '../../../test/fakes/device/createFakeImage';
import { NativeCameraView } from './NativeCameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

function renderCamera(toImageAsync) {
  const capture = { toImageAsync, dispose: jest.fn() };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => capture });
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<NativeCameraView {...props} facing="back" isActive />);
  return { ...props, capture };
}

test('is ready when the session has started', () => {
  const { onReady } = renderCamera();

  screen.root.props.onStarted();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports a session error', () => {
  const { onError } = renderCamera();

  screen.root.props.onError(new Error('Camera is in use'));

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

test('captures a JPEG', async () => {
  const { ref } = renderCamera(async () => createFakeImage(3, 1, 1));

  expect(await ref.current.capturePhoto()).toEqual({
    base64: 'AAAA',
    uri: 'data:image/jpeg;base64,AAAA',
  });
});

test('releases the capture when decoding fails', async () => {
  const { ref, capture } = renderCamera(() =>
    Promise.reject(new Error('Out of memory')),
  );

  await expect(ref.current.capturePhoto()).rejects.toThrow('Out of memory');

  expect(capture.dispose).toHaveBeenCalledTimes(1);
});
