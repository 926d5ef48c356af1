import { parseBuildConfig } from './parseBuildConfig';

it('treats empty variables as unset', () => {
  expect(parseBuildConfig({ APP_RELEASE_SERVER_URL: '', APP_SENTRY_DSN: '' })).toEqual({});
});

it('removes the trailing slash of a server URL', () => {
  const config = parseBuildConfig({ APP_RELEASE_SERVER_URL: 'https://api.example.com/' });

  expect(config).toEqual({ releaseServerUrl: 'https://api.example.com' });
});

it.each([
  ['APP_RELEASE_SERVER_URL', 'http://api.example.com', 'must be an https URL'],
  ['APP_DEBUG_SERVER_URL', 'localhost:3000', 'must be an http or https URL'],
  ['APP_MAPBOX_ACCESS_TOKEN', 'sk.secret', 'must be a public token (pk.)'],
])('rejects %s=%s', (name, value, message) => {
  expect(() => parseBuildConfig({ [name]: value })).toThrow(new Error(`${name} ${message}`));
});
