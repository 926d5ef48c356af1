import { systemClock } from '../../src/time/systemClock';
import { METROLINX_PATHS } from '../factories/metrolinxResponses';
import { startMetrolinxServer } from '../fakes/startMetrolinxServer';
import { createUpcomingTrain } from '../server/createUpcomingTrain';
import { requestJson } from '../support/requestJson';
import { useProductionBuild } from '../support/useProductionBuild';
import { API_KEY } from './useMetrolinxFeeds';

const { startServer, writeFile } = useProductionBuild();

let metrolinx;

beforeEach(async () => {
  metrolinx = await startMetrolinxServer({ apiKey: API_KEY, clock: systemClock });
});

afterEach(() => metrolinx.close());

function startWithTripUpdates(entity) {
  metrolinx.setResponse(METROLINX_PATHS.tripUpdates, { header: {}, entity });
  return startServer({
    NODE_OPTIONS: '--max-old-space-size=128',
    GTFS_URL: writeFile('gtfs.zip', createUpcomingTrain(Date.now()).archive),
    METROLINX_API_KEY: API_KEY,
    METROLINX_API_BASE_URL: metrolinx.url,
  });
}

describe('the production server with a heap of 128 MB', () => {
  it('refuses a response of 8 MB that holds 2.7 million entities', async () => {
    const server = await startWithTripUpdates(Array(2_700_000).fill({}));

    const { err } = await server.waitForLogLine('Poll of tripUpdates failed');

    expect(err.message).toContain('exceeds the limit of 500000 JSON values');
  });

  it.each([
    ['as many empty objects as the limit admits', Array(249_000).fill({})],
    ['a field name of 8 MB', [{ ['_a'.repeat(4_000_000)]: 0 }]],
  ])('keeps serving after a response with %s', async (_description, entities) => {
    const server = await startWithTripUpdates(entities);
    await server.waitForFeeds('tripUpdates');

    const { body } = await requestJson(`${server.url}/stations/UN/departures`);

    expect(body.boardRows).toHaveLength(1);
  });
});
