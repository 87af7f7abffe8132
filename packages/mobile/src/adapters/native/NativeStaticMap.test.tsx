import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { NativeStaticMap } from './NativeStaticMap';

jest.mock('react-native-maps', () => jest.fn(() => null));

function renderMap() {
  render(
    <NativeStaticMap
      position={{ lat: 37.76, lon: -122.42 }}
      colorScheme="dark"
      verticalInset={22}
    />
  );
  const [mapProps] = MapView.mock.lastCall;
  return mapProps;
}

test('centers on the position between equal insets', () => {
  expect(renderMap()).toMatchObject({
    region: { latitude: 37.76, longitude: -122.42 },
    mapPadding: { top: 22, bottom: 22 },
  });
});

test('follows the color scheme', () => {
  expect(renderMap().userInterfaceStyle).toBe('dark');
});

test('ignores touches', () => {
  renderMap();

  expect(screen.toJSON().props.pointerEvents).toBe('none');
});

test('hides the toolbar', () => {
  expect(renderMap().toolbarEnabled).toBe(false);
});

test('omits liteMode, which disables the dark map on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(renderMap()).not.toHaveProperty('liteMode');
});
