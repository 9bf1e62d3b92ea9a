import { getViewportBounds } from './getViewportBounds';

test('extends the radius in every direction from the centre', () => {
  const bounds = getViewportBounds({
    kind: 'center',
    center: { lat: 60, lng: 10 },
    radiusKm: 111.2,
  });

  expect(bounds).toEqual({
    south: 59,
    west: expect.closeTo(8),
    north: 61,
    east: expect.closeTo(12),
  });
});

test('gives a single point an area, which limits the zoom', () => {
  const bounds = getViewportBounds({
    kind: 'fit',
    coordinates: [{ lat: 45, lng: 9 }],
  });

  expect(bounds.north - bounds.south).toBeCloseTo(0.0054, 4);
});

test('shows Italy when there is nothing to fit', () => {
  const bounds = getViewportBounds({ kind: 'fit', coordinates: [] });

  expect(bounds).toEqual({ south: 36.6, west: 6.6, north: 47.1, east: 18.5 });
});
