import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {GoogleMap} from '@core/device/native/GoogleMap';
import {SignaturePad} from '@core/device/native/SignaturePad';
import type {SignaturePadHandle} from '@core/device/views';

jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const commands = {
  animateToRegion: jest.fn(),
  clearSignature: jest.fn(),
  readSignature: jest.fn(),
};
const show = element => render(element, {createNodeMock: () => commands});
const native = (type: string) => screen.UNSAFE_getByType(type);

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
});

describe('the signature pad', () => {
  const pad = createRef<SignaturePadHandle>();
  const onStroke = jest.fn();
  const canvas = () => native('SignatureCanvas').props;

  beforeEach(() => {
    show(
      <SignaturePad
        ref={pad}
        label="Sign"
        inkColor="navy"
        onStroke={onStroke}
      />,
    );
  });

  test('gives a drawing as bare base64, to every reader', async () => {
    canvas().onEnd();
    const reads = Promise.all([pad.current.read(), pad.current.read()]);
    canvas().onOK('data:image/png;base64,iVBORw==');
    expect(await reads).toEqual(['iVBORw==', 'iVBORw==']);
    expect(onStroke).toHaveBeenCalledTimes(1);
  });

  test('reads as empty before its page has loaded, and once cleared', async () => {
    expect(await pad.current.read()).toBeUndefined();
    canvas().onEnd();
    pad.current.clear();
    expect(commands.clearSignature).toHaveBeenCalled();
    expect(await pad.current.read()).toBeUndefined();
  });

  test('does not keep a reader waiting when its page reloads', async () => {
    canvas().onEnd();
    const read = pad.current.read();
    canvas().onLoadEnd();
    expect(await read).toBeUndefined();
  });

  test('caches nothing and loads no other page', () => {
    const {onShouldStartLoadWithRequest: loads, ...rest} =
      canvas().webviewProps;
    expect(rest).toMatchObject({cacheEnabled: false, incognito: true});
    expect(loads({url: 'about:blank'})).toBe(true);
    expect(loads({url: 'https://example.org'})).toBe(false);
  });
});

describe('the map', () => {
  const HOME = {lat: 2, lng: -75};
  const FARM = {lat: 3, lng: -77};
  const map = (props = {}) => (
    <GoogleMap
      label="Route"
      markers={[]}
      frame={{key: 'day', points: [HOME]}}
      {...props}
    />
  );
  const pin = (label: string) => ({
    id: 'a',
    ...HOME,
    label,
    view: <Text>1</Text>,
  });
  const framed = () => commands.animateToRegion.mock.calls.flat();

  function showReady(props = {}) {
    show(map(props));
    fireEvent(native('MapView'), 'mapReady');
  }

  test('frames its points, and again only when the key changes', () => {
    showReady();
    screen.rerender(map({frame: {key: 'day', points: [FARM]}}));
    screen.rerender(map({frame: {key: 'next', points: [HOME, FARM]}}));
    expect(framed()).toEqual([
      {
        latitude: 2,
        longitude: -75,
        latitudeDelta: 0.005,
        longitudeDelta: 0.005,
      },
      {latitude: 2.5, longitude: -76, latitudeDelta: 1.4, longitudeDelta: 2.8},
    ]);
  });

  test('frames the first points that come after an empty start', () => {
    showReady({frame: {key: 'day', points: []}});
    expect(framed()).toEqual([]);
    screen.rerender(map());
    expect(framed()).toHaveLength(1);
  });

  test('takes a tap on the ground or a landmark as a point, but not one on a pin', () => {
    const onPress = jest.fn();
    showReady({onPress});
    const coordinate = {latitude: 2, longitude: -75};
    const {props} = native('MapView');
    props.onPress({nativeEvent: {coordinate, action: 'press'}});
    props.onPoiClick({nativeEvent: {coordinate}});
    props.onPress({nativeEvent: {coordinate, action: 'marker-press'}});
    expect(onPress.mock.calls.flat()).toEqual([HOME, HOME]);
  });

  test("scales dashes to a line's length on iOS, which measures them in metres", () => {
    const points = [HOME, {...HOME, lat: 3}];
    showReady({lines: [{id: 'a', points, color: 'blue', dashed: true}]});
    expect(native('Polyline').props.lineDashPattern.map(Math.round)).toEqual([
      1390, 1390,
    ]);
  });

  test('tells how much of the world a pixel spans, once it has a size', () => {
    const onZoom = jest.fn();
    showReady({onZoom});
    const {props} = native('MapView');
    props.onRegionChangeComplete({longitudeDelta: 2});
    props.onLayout({nativeEvent: {layout: {width: 400}}});
    props.onRegionChangeComplete({longitudeDelta: 2});
    expect(onZoom.mock.calls).toEqual([[0.005]]);
  });

  test('stops drawing a pin, until its label changes', () => {
    showReady({markers: [pin('Stop 1')]});
    act(() => jest.runAllTimers());
    expect(native('Marker').props.tracksViewChanges).toBe(false);
    screen.rerender(map({markers: [pin('Stop 2')]}));
    expect(native('Marker').props.tracksViewChanges).toBe(true);
  });
});
