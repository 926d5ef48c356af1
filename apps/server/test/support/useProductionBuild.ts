import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_REGION } from '../factories/createSchedule';
import { createTestDatabase } from './createTestDatabase';
import { ServerProcess } from './ServerProcess';
import { useTemporaryDirectory } from './useTemporaryDirectory';

const SERVER_DIRECTORY = join(__dirname, '../..');

/**
 * Builds the production server for the calling file. The processes of one test share a temporary
 * database, and a region without URLs, and are killed when the test ends.
 */
export function useProductionBuild() {
  // Inside the workspace, so that the build finds its packages.
  const outputDirectory = join(SERVER_DIRECTORY, 'build', randomUUID());
  const { writeFile } = useTemporaryDirectory();
  const servers: ServerProcess[] = [];
  let testDatabase;
  let regionPath: string;

  beforeAll(() => {
    execFileSync('npm', ['run', 'build', '--', outputDirectory], { cwd: SERVER_DIRECTORY });
  });
  beforeEach(async () => {
    testDatabase = await createTestDatabase();
    regionPath = writeFile('region.json', JSON.stringify(TEST_REGION));
  });
  afterEach(async () => {
    for (const server of servers.splice(0)) {
      server.sendSignal('SIGKILL');
      await server.waitForExitCode();
    }
    await testDatabase.dropDatabase();
  });
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  function spawnServer(variables: Record<string, string>) {
    const server = new ServerProcess(join(outputDirectory, 'main.js'), {
      DATABASE_URL: testDatabase.databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      REGION_CONFIG_PATH: regionPath,
      ...variables,
    });
    servers.push(server);
    return server;
  }

  /** Resolves once the server has loaded its timetable. */
  async function startServer(variables: Record<string, string>) {
    const server = spawnServer(variables);
    await server.waitUntilReady();
    return server;
  }

  return { spawnServer, startServer, writeFile };
}
