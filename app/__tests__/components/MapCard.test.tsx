import { Providers } from '../support/app';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { MapCard } from '../../src/components/organisms/Map/MapCard';

const mockTelemetry = jest.fn();
jest.mock('@rnmapbox/maps', () => {
  if (!require('react-native').NativeModules.RNMBXModule) {
    throw new Error('The native code is not available');
  }
  return {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: mockTelemetry,
    StyleURL: {},
    MapView: props =>
      require('react').createElement('Map', { ...props, testID: 'map' }),
    Camera: () => null,
    ShapeSource: () => null,
    FillLayer: () => null,
    LineLayer: () => null,
    MarkerView: ({ children }) => children,
  };
});

const NO_MAP = /map cannot be shown/;
const gate = {
  id: 'g',
  point: { lat: 25.4, lng: 80.3 },
  label: 'Ken bridge',
  tone: 'danger',
};

function open({ token = 'a-token', native = {}, ...props } = {}) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
  NativeModules.RNMBXModule = native;
  render(<MapCard markers={[gate]} {...props} />, { wrapper: Providers });
}

test.each([{ token: '' }, { native: null }])(
  'a build with %p says so plainly',
  build => {
    open(build);
    expect(screen.getByText(NO_MAP)).toBeTruthy();
  }
);

test('reports taps on the map and its markers, with telemetry off', () => {
  const handlers = { onPress: jest.fn(), onMarkerPress: jest.fn() };
  open(handlers);
  fireEvent.press(screen.getByLabelText('Ken bridge'));
  fireEvent.press(screen.getByTestId('map'), {
    geometry: { coordinates: [80.1, 25.2] },
  });
  expect(handlers.onMarkerPress.mock.calls).toEqual([['g']]);
  expect(handlers.onPress.mock.calls).toEqual([[{ lat: 25.2, lng: 80.1 }]]);
  expect(mockTelemetry).toHaveBeenCalledWith(false);
});

test('a style that does not load gives way to the message', () => {
  open();
  fireEvent(screen.getByTestId('map'), 'mapLoadingError');
  expect(screen.getByText(NO_MAP)).toBeTruthy();
});

test('a missing tile does not', () => {
  open();
  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
  fireEvent(screen.getByTestId('map'), 'mapLoadingError');
  expect(screen.queryByText(NO_MAP)).toBeNull();
});
