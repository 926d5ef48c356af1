import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { environmentSchema } from './environmentSchema';
import { parseEnvironment } from './parseEnvironment';

const DATABASE_URL = 'postgres://localhost/departure_tracker';

it('requires only DATABASE_URL', () => {
  const environment = parseEnvironment({ DATABASE_URL });

  expect(environment).toMatchObject({ DATABASE_URL, HOST: '0.0.0.0', PORT: 3000 });
});

it('names DATABASE_URL when it is missing', () => {
  expect(() => parseEnvironment({})).toThrow('DATABASE_URL: is required');
});

it('treats a blank variable as unset', () => {
  const environment = parseEnvironment({ DATABASE_URL, PORT: '', APNS_KEY_ID: ' ' });

  expect(environment).toEqual(parseEnvironment({ DATABASE_URL }));
});

it('trims the line end that a secret file adds to a value', () => {
  const environment = parseEnvironment({ DATABASE_URL, METROLINX_API_KEY: 'abc123\r\n' });

  expect(environment.METROLINX_API_KEY).toBe('abc123');
});

it.each([
  ['true', true],
  ['false', false],
  ['loopback', 'loopback'],
  ['10.0.0.0/8, ::1', '10.0.0.0/8, ::1'],
])('accepts TRUST_PROXY=%s', (value, expectedValue) => {
  const environment = parseEnvironment({ DATABASE_URL, TRUST_PROXY: value });

  expect(environment.TRUST_PROXY).toBe(expectedValue);
});

it.each([
  ['DATABASE_URL', 'mysql://app:secret@localhost/app', 'must be a postgres:// URL'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['PORT', '65536', 'must be an integer from 0 to 65535'],
  ['RATE_LIMIT_PER_MINUTE', '0', 'must be an integer from 1 to 1000000000'],
  ['TRUST_PROXY', '1', 'must be true, false, or IP addresses or CIDR ranges separated by commas'],
  ['SENTRY_DSN', 'secret', 'must have the form https://KEY@HOST/PROJECT_ID'],
  ['GTFS_REALTIME_ALERTS_URL', 'feeds.test?key=secret', 'must be an http:// or https:// URL'],
  [
    'GTFS_REALTIME_ALERTS_URL',
    'https://a:secret@feeds.test',
    'must not contain a user name or password',
  ],
])('refuses %s=%s by name, without quoting the value', (name, value, expectedReason) => {
  expect(() => parseEnvironment({ DATABASE_URL, [name]: value })).toThrow(
    new Error(`${name}: ${expectedReason}`),
  );
});

it('names the variables that partial APNs settings lack', () => {
  const variables = { DATABASE_URL, APNS_KEY_PATH: 'key.p8', APNS_KEY_ID: 'KEY1234567' };

  expect(() => parseEnvironment(variables)).toThrow(
    'APNS_TEAM_ID, APNS_BUNDLE_ID: required when APNS_KEY_PATH is set',
  );
});

it('refuses two realtime sources', () => {
  const variables = {
    DATABASE_URL,
    METROLINX_API_KEY: 'abc123',
    GTFS_REALTIME_ALERTS_URL: 'https://feeds.test/alerts',
  };

  expect(() => parseEnvironment(variables)).toThrow(
    'GTFS_REALTIME_ALERTS_URL: cannot be combined with METROLINX_API_KEY',
  );
});

it('reads exactly the variables that .env.example lists', () => {
  const example = parseEnv(readFileSync(join(__dirname, '../../../../.env.example'), 'utf8'));

  expect(Object.keys(example).sort()).toEqual(Object.keys(environmentSchema.shape).sort());
});
