import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { vehicleIllustrations } from '@/assets/vehicles';

import { VehicleImage } from './VehicleImage';

const PHOTO_URL = 'https://example.com/golf.jpg';

test('prefers the photo to the illustration', () => {
  render(
    <VehicleImage illustrationKey="hatchback-blue" photoUrl={PHOTO_URL} />,
  );

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: PHOTO_URL,
  });
});

test('shows the illustration when the photo fails to load', () => {
  render(
    <VehicleImage illustrationKey="hatchback-blue" photoUrl={PHOTO_URL} />,
  );

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(
    vehicleIllustrations['hatchback-blue'],
  );
});
