import { createSchedule } from '../../test/factories/createSchedule';
import { MONDAY } from '../../test/support/torontoTime';
import { getReferencedJourney } from '../journeys/getReferencedJourney';
import { listSectionChoices } from './listSectionChoices';

async function listChoices(trips, section) {
  const schedule = await createSchedule({ trips });
  const reference = { tripId: 'west', serviceDate: MONDAY, ...section };
  return listSectionChoices(getReferencedJourney(schedule, reference));
}

function createWestTrip(stops) {
  return { id: 'west', lineId: 'LW', stops };
}

it('keeps the origin before the destination', async () => {
  const trip = createWestTrip('BO 07:50, OA 08:00, CL 08:10, UN 08:30');

  const choices = await listChoices([trip], { originId: 'OA', destId: 'CL' });

  expect(choices).toEqual({ originIds: ['BO', 'OA'], destIds: ['CL', 'UN'] });
});

it('omits stops without pickup or drop-off', async () => {
  const trip = createWestTrip('OA 08:00, CL 08:10 noDropOff, EX 08:20 noPickup, UN 08:30');

  const choices = await listChoices([trip], { originId: 'OA', destId: 'UN' });

  expect(choices).toEqual({ originIds: ['OA', 'CL'], destIds: ['EX', 'UN'] });
});

it('lists each station of a loop once, and never the origin as a destination', async () => {
  const trip = createWestTrip('OA 08:00, CL 08:10, UN 08:30, CL 08:50, OA 09:00');

  const { destIds } = await listChoices([trip], { originId: 'OA', destId: 'UN' });

  expect(destIds).toEqual(['CL', 'UN']);
});

it('keeps the hub between the ends of a through journey', async () => {
  const trips = [
    createWestTrip('OA 08:00, CL 08:10, UN 08:30'),
    { id: 'east', lineId: 'LE', stops: 'UN 08:40, SC 09:00, PIN 09:20' },
  ];

  const choices = await listChoices(trips, { onwardTripId: 'east' });

  expect(choices).toEqual({ originIds: ['OA', 'CL'], destIds: ['SC', 'PIN'] });
});
