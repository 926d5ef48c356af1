import Geolocation from '@react-native-community/geolocation';

import { createLocationProvider } from './createLocationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

it('resolves to the coordinates of the position', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce((onSuccess) =>
    onSuccess({ coords: { latitude: 43.645, longitude: -79.38, altitude: 76 } }),
  );

  const position = await createLocationProvider().getCurrentPosition();

  expect(position).toEqual({ lat: 43.645, lon: -79.38 });
});

it('rejects with an Error when the request times out', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  const position = createLocationProvider().getCurrentPosition();

  await expect(position).rejects.toThrow('Geolocation error 3: Location request timed out');
});

it('configures the library never to prompt for permission', () => {
  createLocationProvider();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});
