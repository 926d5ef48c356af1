import { buildJourneysResponse } from '../../src/journeys/buildJourneysResponse';
import { createSchedule } from '../factories/createSchedule';
import { createState } from '../factories/createSnapshot';
import { MONDAY, NEXT_MONDAY, SATURDAY, toInstant } from '../support/torontoTime';
import { formatTripNumbers } from './formatTripNumbers';
import { listAllPages } from './listAllPages';

const QUERY = { originId: 'OA', destId: 'UN' };
const TRIP = { id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' };

describe('25 journeys with equal times', () => {
  const tripIds = Array.from({ length: 25 }, (_value, index) => String(1000 + index));
  let state;

  beforeAll(async () => {
    const trips = tripIds.map((id) => ({ ...TRIP, id }));
    const schedule = await createSchedule({ trips, startDate: MONDAY, endDate: MONDAY });
    state = createState(schedule, toInstant('07:00'));
  });

  it('are split into pages of 10', () => {
    const pages = listAllPages(QUERY, state);

    expect(pages.map(({ journeys }) => journeys.length)).toEqual([10, 10, 5]);
  });

  it.each([
    { time: '07:00' },
    { time: '09:00' },
    { time: '07:00', arriveBy: true },
    { time: '09:00', arriveBy: true },
  ])('are each listed once when paging from %j', (query) => {
    const pages = listAllPages({ ...QUERY, ...query }, state);

    expect(pages.flatMap(({ journeys }) => journeys.map(formatTripNumbers))).toEqual(tripIds);
  });

  it('give the first page again when paging later and then earlier', () => {
    const firstPage = buildJourneysResponse(QUERY, state);
    const secondPage = buildJourneysResponse({ ...QUERY, cursor: firstPage.laterCursor }, state);

    const page = buildJourneysResponse({ ...QUERY, cursor: secondPage.earlierCursor }, state);

    expect(page).toEqual(firstPage);
  });
});

it('finds a run that is under way on the earlier page', async () => {
  const state = createState(await createSchedule({ trips: [TRIP] }), toInstant('08:15'));
  const { earlierCursor } = buildJourneysResponse(QUERY, state);

  const { journeys } = buildJourneysResponse({ ...QUERY, cursor: earlierCursor }, state);

  expect(journeys).toMatchObject([{ status: 'running', arriveAt: toInstant('08:30') }]);
});

it('continues across a weekend without service', async () => {
  const schedule = await createSchedule({ trips: [{ ...TRIP, serviceId: 'weekday' }] });
  const state = createState(schedule, toInstant('07:00', SATURDAY));

  const { journeys } = buildJourneysResponse(QUERY, state);

  expect(journeys[0].departAt).toBe(toInstant('08:00', NEXT_MONDAY));
});

it('pages from 24 hours ago to the end of the 30th day ahead', async () => {
  const state = createState(await createSchedule({ trips: [TRIP] }), toInstant('07:00'));

  const journeys = listAllPages(QUERY, state).flatMap((page) => page.journeys);

  expect([journeys[0].departAt, journeys.at(-1).departAt]).toEqual([
    toInstant('08:00', '2026-11-08'),
    toInstant('08:00', '2026-12-09'),
  ]);
});

it.each(['later.0.0', 'earlier.999999999999999.0'])(
  'returns an empty page for the out-of-range cursor %s',
  async (cursor) => {
    const state = createState(await createSchedule({ trips: [TRIP] }), toInstant('07:00'));

    const page = buildJourneysResponse({ ...QUERY, cursor }, state);

    expect(page).toMatchObject({ journeys: [], earlierCursor: null, laterCursor: null });
  },
);
