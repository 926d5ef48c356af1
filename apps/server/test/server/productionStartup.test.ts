import { startLoopbackServer } from '../support/startLoopbackServer';
import { useProductionBuild } from '../support/useProductionBuild';
import { createUpcomingTrain } from './createUpcomingTrain';

const { spawnServer, startServer, writeFile } = useProductionBuild();

const writeTimetable = () => writeFile('gtfs.zip', createUpcomingTrain(Date.now()).archive);

async function runUntilExit(variables) {
  const server = spawnServer({ GTFS_URL: writeTimetable(), ...variables });
  return { exitCode: await server.waitForExitCode(), stderr: server.stderr };
}

it('exits with one line naming DATABASE_URL when PostgreSQL is unreachable', async () => {
  const closedServer = await startLoopbackServer(() => undefined);
  await closedServer.close();
  const { host } = new URL(closedServer.url);

  const result = await runUntilExit({ DATABASE_URL: `postgres://app:secret@${host}/app` });

  expect(result).toEqual({
    exitCode: 1,
    stderr: `Cannot connect to PostgreSQL at DATABASE_URL: connect ECONNREFUSED ${host}\n`,
  });
});

it('exits with one line naming PORT when the port is in use', async () => {
  const otherServer = await startLoopbackServer(() => undefined);

  const { stderr } = await runUntilExit({ PORT: new URL(otherServer.url).port });
  await otherServer.close();

  expect(stderr).toMatch(/^Cannot listen on HOST and PORT: listen EADDRINUSE.*\n$/);
});

it('requires GTFS_URL for a region without gtfsUrl', async () => {
  const { stderr } = await runUntilExit({ GTFS_URL: '' });

  expect(stderr).toBe('GTFS_URL: required when the region has no gtfsUrl\n');
});

it('names the variable of an invalid key file without quoting the file', async () => {
  const path = writeFile('account.json', '{"private_key": secret}');

  const { stderr } = await runUntilExit({ FCM_SERVICE_ACCOUNT_PATH: path });

  expect(stderr).toContain(`FCM_SERVICE_ACCOUNT_PATH: cannot load ${path}: `);
  expect(stderr).not.toContain('secret');
});

it('does not print a key that is given in place of its path', async () => {
  const key = '{"private_key": "-----BEGIN PRIVATE KEY-----secret"}';

  const { stderr } = await runUntilExit({ FCM_SERVICE_ACCOUNT_PATH: key });

  expect(stderr).toBe('FCM_SERVICE_ACCOUNT_PATH: must be the path of a file, not its content\n');
});

it('logs each service that is not configured once', async () => {
  const server = await startServer({ GTFS_URL: writeTimetable() });

  const messages = server.logLines.map(({ msg }) => msg).filter((msg) => msg.includes(' is off'));

  expect(messages).toEqual([
    expect.stringContaining('METROLINX_API_KEY'),
    expect.stringContaining('APNS_KEY_PATH'),
    expect.stringContaining('FCM_SERVICE_ACCOUNT_PATH'),
    expect.stringContaining('WEATHER_OBSERVATIONS_URL'),
  ]);
});
