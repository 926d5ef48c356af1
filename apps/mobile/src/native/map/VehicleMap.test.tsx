import '@rnmapbox/maps/setup-jest';

import { MapView } from '@rnmapbox/maps';
import { ThemeProvider } from '@shopify/restyle';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { renderWithTheme } from '../../../test/native/renderWithTheme';
import { createGreyedTheme } from '../../theme/createGreyedTheme';
import { themes } from '../../theme/themes';
import { VehicleMap } from './VehicleMap';

// Both native modules define this event type, but the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

const NO_FEATURES = { type: 'FeatureCollection', features: [] };
const PROPS = {
  accessToken: 'pk.test',
  centre: { lat: 43.645, lon: -79.38 },
  vehicles: NO_FEATURES,
  stations: NO_FEATURES,
  onSelectVehicle: jest.fn(),
  onAvailabilityChange: jest.fn(),
};

/** Mapbox renders the children of a map only after its layout. */
async function renderMap(colourScheme) {
  await renderWithTheme(<VehicleMap {...PROPS} />, colourScheme);
  await fireEventAsync(screen.root, 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return screen.UNSAFE_getByType(MapView);
}

function getById(id) {
  return screen.root.findByProps({ id });
}

beforeEach(() => jest.clearAllMocks());

it('disables telemetry', async () => {
  await renderMap();

  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it.each(['light', 'dark'])('uses the %s style in that theme', async (colourScheme) => {
  const map = await renderMap(colourScheme);

  expect(map.props.styleURL).toBe(`mapbox://styles/mapbox/${colourScheme}-v11`);
});

it('keeps the dark style while cached data is greyed', async () => {
  await renderWithTheme(
    <ThemeProvider theme={createGreyedTheme(themes.dark)}>
      <VehicleMap {...PROPS} />
    </ThemeProvider>,
  );

  expect(screen.UNSAFE_getByType(MapView).props.styleURL).toBe('mapbox://styles/mapbox/dark-v11');
});

it('draws a rotated heading only for vehicles that have a bearing', async () => {
  await renderMap();

  expect(getById('vehicle-headings').props).toMatchObject({
    filter: ['has', 'bearing'],
    style: { iconRotate: ['get', 'bearing'] },
  });
});

it('selects a pressed vehicle', async () => {
  await renderMap();

  fireEvent(getById('vehicles'), 'press', { features: [{ properties: { runKey: 'run-1110' } }] });

  expect(PROPS.onSelectVehicle).toHaveBeenCalledWith('run-1110');
});

it('clears the selection when the map is pressed', async () => {
  const map = await renderMap();

  fireEvent(map, 'press');

  expect(PROPS.onSelectVehicle.mock.calls).toEqual([[undefined]]);
});

describe('camera', () => {
  const { updateCameraStop } = NativeModules.RNMBXCameraModule;

  it('moves when centre is replaced by equal coordinates', async () => {
    await renderMap();
    updateCameraStop.mockClear();

    await screen.rerenderAsync(<VehicleMap {...PROPS} centre={{ lat: 43.645, lon: -79.38 }} />);

    expect(updateCameraStop.mock.lastCall[1].centerCoordinate).toContain('[-79.38,43.645]');
  });

  it('stays when only the vehicles change', async () => {
    await renderMap();
    updateCameraStop.mockClear();

    await screen.rerenderAsync(<VehicleMap {...PROPS} vehicles={{ ...NO_FEATURES }} />);

    expect(updateCameraStop).not.toHaveBeenCalled();
  });
});

describe('availability', () => {
  it('is unavailable and creates no map without an access token', async () => {
    await renderWithTheme(<VehicleMap {...PROPS} accessToken={undefined} />);

    expect(PROPS.onAvailabilityChange).toHaveBeenLastCalledWith(false);
    expect(screen.toJSON()).toBeNull();
  });

  it.each([
    ['the style loads', true, ['didFinishLoadingStyle']],
    ['the style fails', false, ['mapLoadingError', 'mapIdle', 'mapIdle']],
    ['a tile fails', false, ['didFinishLoadingStyle', 'mapLoadingError', 'mapIdle']],
    ['tiles load again', true, ['didFinishLoadingStyle', 'mapLoadingError', 'mapIdle', 'mapIdle']],
  ])('when %s, reports isAvailable %s', async (_situation, expected, events) => {
    const map = await renderMap();

    events.forEach((event) => fireEvent(map, event));

    expect(PROPS.onAvailabilityChange).toHaveBeenLastCalledWith(expected);
  });
});
