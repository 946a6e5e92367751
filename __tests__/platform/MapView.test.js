import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from '../../src/platform/MapView.js';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'NativeMap', UrlTile: 'UrlTile' }));

const CAMERA = { lat: -34.9, lng: -56.2, zoom: 14 };
const COORDINATE = { latitude: 1, longitude: 2 };

function renderMap(props) {
  render(<MapView camera={CAMERA} tileLayers={[]} {...props} />);
  return screen.root;
}

test('a press on the map reports its point', () => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), 'press', { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), 'press', {
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('the region of a camera converts back to that camera', () => {
  const onCameraChange = jest.fn();
  const map = renderMap({ onCameraChange });

  fireEvent(map, 'regionChangeComplete', map.props.initialRegion);

  expect(onCameraChange).toHaveBeenCalledWith(CAMERA);
});

test('a tile pack stops covering the base map one level above its last zoom', () => {
  const tileLayers = [{ id: 'world', urlTemplate: 'file:///tiles/{z}-{x}-{y}.png', minZoom: 0, maxZoom: 4 }];

  const [urlTile] = renderMap({ tileLayers }).children;

  expect(urlTile.props).toEqual({
    urlTemplate: 'file:///tiles/{z}-{x}-{y}.png',
    tileSize: 512,
    minimumZ: 0,
    maximumZ: 4,
  });
});
