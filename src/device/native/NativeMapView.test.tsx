import { act, render, screen } from '@testing-library/react-native';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const MILAN = { lat: 45.46, lng: 9.19 };
const MONZA = { lat: 45.58, lng: 9.27 };

function createDriver(coordinates) {
  return {
    id: 'driver',
    kind: 'driver',
    coordinates,
    accessibilityLabel: 'Marco',
  };
}

function createMap(props) {
  const viewport = { kind: 'fit', coordinates: [MILAN, MONZA] };
  return (
    <NativeMapView
      viewport={viewport}
      markers={[]}
      accessibilityLabel="Map"
      {...props}
    />
  );
}

function renderReadyMap(props) {
  const commands = {
    fitToCoordinates: jest.fn(),
    animateMarkerToCoordinate: jest.fn(),
  };
  render(createMap(props), { createNodeMock: () => commands });
  act(() => screen.root.props.onMapReady());
  return commands;
}

function pressMap(action) {
  screen.root.props.onPress({
    nativeEvent: { action, coordinate: { latitude: 45.46, longitude: 9.19 } },
  });
}

test('leaves the camera alone when an equal viewport is rendered again', () => {
  const { fitToCoordinates } = renderReadyMap();

  screen.rerender(createMap());

  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test.each([
  ['viewport', { viewport: { kind: 'center', center: MONZA, radiusKm: 2 } }],
  ['viewportRevision', { viewportRevision: 1 }],
])('moves the camera when %s changes', (_propName, props) => {
  const { fitToCoordinates } = renderReadyMap();

  screen.rerender(createMap(props));

  expect(fitToCoordinates).toHaveBeenCalledTimes(2);
});

test('reports the coordinates of a press', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  pressMap('press');

  expect(onPress).toHaveBeenCalledWith(MILAN);
});

test('does not report a marker press as a map press', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  pressMap('marker-press');

  expect(onPress).not.toHaveBeenCalled();
});

test.each(['branch', 'origin', 'destination', 'driver', 'pin'])(
  'shows the label of a %s marker',
  kind => {
    renderReadyMap({
      markers: [{ ...createDriver(MILAN), kind, label: 'Duomo' }],
    });

    expect(screen.getByText('Duomo')).toBeOnTheScreen();
  },
);

test('animates the driver to a new position', () => {
  const { animateMarkerToCoordinate } = renderReadyMap({
    markers: [createDriver(MILAN)],
  });

  screen.rerender(createMap({ markers: [createDriver(MONZA)] }));

  expect(animateMarkerToCoordinate).toHaveBeenLastCalledWith(
    { latitude: 45.58, longitude: 9.27 },
    1000,
  );
});
