import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { Platform, StyleSheet } from 'react-native';

import { CATEGORIES, PLACE_TYPES } from '../../core/placeCategories';
import PIN_PICTURES from '../assets/pins';
import { mapStyle } from '../src/components/map/mapStyle';
import { overlays, pinData } from '../src/components/map/overlays';
import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';

// The map library's own JavaScript runs in tests: only its native modules are stand-ins.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const modules = {};
  const standIn = () =>
    new Proxy({}, { get: (calls, name) => (calls[name] ??= jest.fn(() => ({ remove() {} }))) });
  return {
    ...registry,
    getEnforcing: (name) =>
      name.startsWith('MLRN') ? (modules[name] ??= standIn()) : registry.getEnforcing(name),
  };
});

jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: require('react-native').View,
}));

// The app mounts the sheet only while it is open.
jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, BottomSheetView: View };
});

const mockCopies = [];
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    async copy(to) {
      mockCopies.push(to.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

// The test renderer has no native views to point at.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

const server = withServer();
const nativeModule = (name) => require('react-native').TurboModuleRegistry.getEnforcing(name);

async function openMap(path = '/map') {
  const app = await launchApp({ path });
  const { screen, fireEvent } = app;
  require('react-native').Image.resolveAssetSource = () => ({ uri: 'pin.png', scale: 1 });
  const frame = await screen.findByTestId('park-map-view');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  const map = await screen.findByTestId('park-map');
  const pinsIn = (id) =>
    JSON.parse(
      map.find(({ props }) => props.id === id && typeof props.data === 'string').props.data,
    ).features;
  return { ...app, map, pinsIn };
}

test('the style, with its overlays, is valid', async () => {
  const { map: info } = await server.visitor.get('/park');
  const style = mapStyle(info, { tiles: 'file:///tiles.pmtiles', glyphs: 'file:///glyphs' });
  for (const { source, layers } of overlays(info)) {
    style.sources[source] = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
    style.layers.push(...layers.map((layer) => ({ ...layer, source })));
  }
  expect(validateStyleMin(style)).toEqual([]);
});

test('every kind of place has a picture, and only rides show a wait', () => {
  const places = [
    ...Object.keys(PLACE_TYPES).map((type) => ({ type, category: '' })),
    ...Object.entries(CATEGORIES).map(([category, { type }]) => ({ type, category })),
  ].map((kind, id) => ({ ...kind, id, lat: 1, lng: 1 }));
  const waitOf = () => ({ status: 'open', minutes: 0, label: '0 min' });
  for (const waits of [undefined, waitOf]) {
    for (const { properties } of pinData({ places, waitOf: waits }).places.features) {
      expect(Object.keys(PIN_PICTURES)).toContain(properties.picture);
      expect(properties.tag).toBe(waits && places[properties.id].type === 'ride' ? '0 min' : '');
    }
  }
});

test('a first launch with no signal has its tiles, glyphs and pins on the phone', async () => {
  server.setOffline(true);
  const { map, pinsIn } = await openMap();
  const style = JSON.parse(map.props.mapStyle);
  expect(style.sources.park.url).toBe('pmtiles://file:///app/map/tiles.pmtiles');
  expect(mockCopies).toContain(
    style.glyphs.replace('{fontstack}', 'NotoSans-Bold').replace('{range}', '0-255'),
  );
  expect(pinsIn('places').length).toBeGreaterThan(40);
});

test('a tapped pin opens its sheet and moves the camera to it', async () => {
  const { map, pinsIn, screen, fireEvent, press } = await openMap();
  fireEvent(map, 'didFinishLoadingStyle');
  const [pin] = pinsIn('places');
  const [lng, lat] = pin.geometry.coordinates;
  nativeModule('MLRNMapViewModule').queryRenderedFeaturesWithBounds.mockResolvedValue([pin]);
  fireEvent(map, 'press', { nativeEvent: { point: [100, 100], lngLat: [lng, lat] } });

  await screen.findByRole('heading', { name: pin.properties.name });
  const [west, south, east, north] =
    nativeModule('MLRNCameraModule').setStop.mock.lastCall[1].bounds;
  expect((west + east) / 2).toBeCloseTo(lng, 6);
  expect((south + north) / 2).toBeCloseTo(lat, 6);
  await press('Close');
  expect(pinsIn('selected')).toEqual([]);
});

test("the map's search box is below the notch", async () => {
  const { screen } = await openMap();
  let view = screen.getByLabelText('Search the map');
  while (StyleSheet.flatten(view.props.style)?.position !== 'absolute') view = view.parent;
  expect(StyleSheet.flatten(view.props.style).top).toBeGreaterThan(phone.window.insets.top);
});

if (Platform.OS === 'android') {
  test('the back button closes the search, then the sheet, and then goes to Home', async () => {
    const [place] = await server.visitor.get('/places');
    const { screen, fireEvent, press, pressBack } = await openMap(`/map?placeId=${place.id}`);
    const sheet = () => screen.queryByRole('heading', { name: place.name });

    await press('Details');
    await screen.findByText('Good to know');
    await pressBack();
    expect(screen.queryByText('Good to know')).toBeNull();

    fireEvent.changeText(screen.getByLabelText('Search the map'), 'zzzzqq');
    await screen.findByText(/Nothing on the map matches/);
    await pressBack();
    expect(screen.queryByText(/Nothing on the map matches/)).toBeNull();
    expect(sheet()).toBeTruthy();

    await pressBack();
    expect(sheet()).toBeNull();
    expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeTruthy();
    await pressBack();
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeTruthy();
  });
}
