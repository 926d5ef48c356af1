import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { createTestDatabase } from '../support/createTestDatabase';
import { requestJson } from '../support/requestJson';
import { waitUntil } from '../support/waitUntil';

const REPOSITORY_ROOT = join(__dirname, '../../../..');

let testDatabase;
let stopDevServer;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
});
afterEach(async () => {
  await stopDevServer();
  await testDatabase.dropDatabase();
});

/** Resolves to the server address that the dev entry point prints. */
function startDevServer(variables = {}) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'apps/server/dev/main.ts'], {
    cwd: REPOSITORY_ROOT,
    env: { DATABASE_URL: testDatabase.databaseUrl, HOST: '127.0.0.1', PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closeEvent = once(child, 'close');
  stopDevServer = () => {
    child.kill();
    return closeEvent;
  };
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  return waitUntil(() => /Server +(http:\S+)\n/.exec(output)?.[1]);
}

it('creates its database and serves a live hub board', async () => {
  await testDatabase.dropDatabase();
  const url = await startDevServer();

  const { body } = await requestJson(`${url}/stations/UN/departures?windowMin=90`);

  expect(body.staleSince).toBeNull();
  expect(body.boardRows).not.toEqual([]);
});

it('serves the service date of DEV_START_TIME', async () => {
  const url = await startDevServer({ DEV_START_TIME: '2026-11-09T16:58:00-05:00' });

  const { body } = await requestJson(`${url}/stations/UN/departures?limit=1`);

  expect(body.boardRows).toMatchObject([{ serviceDate: '2026-11-09' }]);
});
