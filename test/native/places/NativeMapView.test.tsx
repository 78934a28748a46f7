import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildConfig } from '../../../src/native/core/buildConfig';
import { LOAD_TIMEOUT_MS } from '../../../src/native/places/GoogleMap';
import { NativeMapView } from '../../../src/native/places/NativeMapView';
import type { MapPin, MapViewProps } from '../../../src/services/map/MapView';

const mockAnimateCamera = jest.fn();

jest.mock('../../../src/native/core/buildConfig', () => ({ buildConfig: {} }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return createElement('MapView', { ...props, testID: 'google-map' });
  }
  const Marker = (props: object) => createElement('Marker', { ...props, testID: 'marker' });
  return { __esModule: true, default: MockMapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const PIN: MapPin = { id: 'find-1', label: '32 mm tooth', lat: 32.654, lng: -79.94 };
const COORDINATE = { latitude: 32.7, longitude: -79.9 };

const createPins = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    ...PIN,
    id: `find-${index}`,
    lat: PIN.lat + (index / 100) ** 3 / 100,
  }));

const getMap = () => screen.getByTestId('google-map');
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderMap(props: Partial<MapViewProps> = {}) {
  const onUnavailable = jest.fn();
  render(<NativeMapView pins={[PIN]} onUnavailable={onUnavailable} {...props} />);
  const layout = { width: 390, height: 560 };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
  return onUnavailable;
}

beforeEach(() => {
  jest.useFakeTimers();
  buildConfig.mapsApiKey = 'test-key';
});

test('without a key it reports the map as unavailable and does not mount it', async () => {
  buildConfig.mapsApiKey = null;

  const onUnavailable = await renderMap();

  expect(onUnavailable).toHaveBeenCalled();
  expect(screen.queryByTestId('google-map')).toBeNull();
});

test('it opens a Google map on the pin', async () => {
  await renderMap();

  expect(getMap().props).toMatchObject({
    provider: 'google',
    initialCamera: {
      center: { latitude: expect.closeTo(PIN.lat), longitude: expect.closeTo(PIN.lng) },
    },
  });
});

test('a map that does not load is reported as unavailable', async () => {
  const onUnavailable = await renderMap();

  await advanceTime(LOAD_TIMEOUT_MS);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('a map that has loaded stays available', async () => {
  const onUnavailable = await renderMap();

  fireEvent(getMap(), 'mapLoaded');
  await advanceTime(LOAD_TIMEOUT_MS);

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('with 500 finds, no marker tracks view changes after rendering', async () => {
  await renderMap({ pins: createPins(500) });

  await advanceTime(1000);

  const trackingFlags = screen.getAllByTestId('marker').map(({ props }) => props.tracksViewChanges);
  expect(new Set(trackingFlags)).toEqual(new Set([false]));
});

test('pressing a cluster zooms in', async () => {
  await renderMap({ pins: [PIN, { ...PIN, id: 'find-2' }] });

  fireEvent.press(screen.getByTestId('marker'));

  expect(mockAnimateCamera.mock.lastCall[0].zoom).toBeGreaterThan(
    getMap().props.initialCamera.zoom,
  );
});

test('a cluster splits when the region narrows', async () => {
  await renderMap({ pins: [PIN, { ...PIN, id: 'find-2' }] });

  const region = { latitude: PIN.lat, longitude: PIN.lng, longitudeDelta: 0.0005 };
  fireEvent(getMap(), 'regionChangeComplete', region);

  expect(screen.getAllByTestId('marker')).toHaveLength(2);
});

test('a map with selectable pins centres the pressed one', async () => {
  await renderMap({ onPinPress: jest.fn() });

  expect(getMap().props.moveOnMarkerPress).toBe(true);
});

test('pressing a pin reports its id', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });

  fireEvent.press(screen.getByTestId('marker'));

  expect(onPinPress).toHaveBeenCalledWith(PIN.id);
});

test('a marker press that bubbles up is not a map press', async () => {
  const onMapPress = jest.fn();
  await renderMap({ onMapPress });

  fireEvent.press(getMap(), { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });

  expect(onMapPress).not.toHaveBeenCalled();
});

test('dragging a pin reports its new coordinates', async () => {
  const onPinMove = jest.fn();
  await renderMap({ onPinMove });

  fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

  expect(onPinMove).toHaveBeenCalledWith({ lat: 32.7, lng: -79.9 });
});
