import { DAY_MIN, HUB_ID, SERVICE_DATES } from './scenarioArbitrary';

// The rules of boards and journeys, applied to a scenario by exhaustive search. Shares no code
// with the server.

/** Lists every run, by service date and trip id. */
function listRuns({ trips, nowMin }) {
  return SERVICE_DATES.flatMap((serviceDate, dayIndex) =>
    trips.map((trip) => {
      const hasLiveData = dayIndex * DAY_MIN <= nowMin;
      return {
        ...trip,
        key: `${serviceDate}/${trip.id}`,
        serviceDate,
        isCancelled: hasLiveData && trip.isCancelled,
        delayMin: hasLiveData && !trip.isCancelled ? trip.delayMin : 0,
        stops: trip.stops.map((stop, index) => ({
          stationId: stop.stationId,
          timeMin: dayIndex * DAY_MIN + stop.timeMin,
          canBoard: !stop.noPickup && index < trip.stops.length - 1,
          canAlight: !stop.noDropOff && index > 0,
        })),
      };
    }),
  );
}

function getRetentionMin(run, kind) {
  if (kind === 'arrivals') {
    return 10;
  }
  return run.isCancelled ? 5 : 1;
}

export function listExpectedRows(scenario, { stationId, kind, windowMin, limit }) {
  return listRuns(scenario)
    .flatMap((run) =>
      run.stops
        .filter((stop) => stop.stationId === stationId)
        .filter((stop) => (kind === 'departures' ? stop.canBoard : stop.canAlight))
        .filter(({ timeMin }) => timeMin <= scenario.nowMin + windowMin)
        .filter(
          ({ timeMin }) => scenario.nowMin < timeMin + run.delayMin + getRetentionMin(run, kind),
        )
        .map(({ timeMin }) => ({ runKey: run.key, timeMin, delayMin: run.delayMin })),
    )
    .sort((first, second) => first.timeMin - second.timeMin)
    .slice(0, limit);
}

/** Lists one leg per run: its earliest alighting, from the latest boarding before it. */
function listLegs(runs, originId, destId) {
  return runs.flatMap((run) =>
    run.stops
      .flatMap((alighting) =>
        run.stops.toReversed().map((boarding) => ({ run, boarding, alighting })),
      )
      .filter(({ boarding }) => boarding.stationId === originId && boarding.canBoard)
      .filter(({ alighting }) => alighting.stationId === destId && alighting.canAlight)
      .filter(({ boarding, alighting }) => boarding.timeMin < alighting.timeMin)
      .slice(0, 1),
  );
}

function isSameVehicle(runs, firstLeg, onwardLeg) {
  const { blockId, serviceDate } = firstLeg.run;
  const blockRuns = runs
    .filter((run) => blockId && run.blockId === blockId && run.serviceDate === serviceDate)
    .sort((first, second) => first.stops[0].timeMin - second.stops[0].timeMin);
  return (
    blockRuns[blockRuns.indexOf(firstLeg.run) + 1] === onwardLeg.run &&
    firstLeg.alighting === firstLeg.run.stops.at(-1) &&
    onwardLeg.boarding === onwardLeg.run.stops[0]
  );
}

function createJourney(legs, connectionCount) {
  return {
    legs,
    departureMin: legs[0].boarding.timeMin,
    arrivalMin: legs.at(-1).alighting.timeMin,
    connectionCount,
    isCancelled: legs.some(({ run }) => run.isCancelled),
  };
}

function listThroughJourneys(runs, originId, destId) {
  const journeys = [];
  for (const firstLeg of listLegs(runs, originId, HUB_ID)) {
    for (const onwardLeg of listLegs(runs, HUB_ID, destId)) {
      const lineIds = [firstLeg.run.lineId, onwardLeg.run.lineId];
      const transferMin = onwardLeg.boarding.timeMin - firstLeg.alighting.timeMin;
      const connectionCount = isSameVehicle(runs, firstLeg, onwardLeg) ? 0 : 1;
      const isValidTransfer = transferMin >= 5 * connectionCount && transferMin <= 40;
      if (lineIds.includes('LW') && lineIds.includes('LE') && isValidTransfer) {
        journeys.push(createJourney([firstLeg, onwardLeg], connectionCount));
      }
    }
  }
  return journeys;
}

function isNoWorse(journey, otherJourney) {
  return (
    journey.departureMin >= otherJourney.departureMin &&
    journey.arrivalMin <= otherJourney.arrivalMin &&
    journey.connectionCount <= otherJourney.connectionCount
  );
}

function missesConnection({ legs: [firstLeg, onwardLeg], connectionCount }) {
  return (
    connectionCount === 1 &&
    firstLeg.alighting.timeMin + firstLeg.run.delayMin >=
      onwardLeg.boarding.timeMin + onwardLeg.run.delayMin
  );
}

/** Lists every journey from 24 hours ago onwards, in no particular order. */
export function listExpectedJourneys(scenario, { originId, destId, arriveBy }) {
  const runs = listRuns(scenario);
  const journeys = [
    ...listLegs(runs, originId, destId).map((leg) => createJourney([leg], 0)),
    ...listThroughJourneys(runs, originId, destId),
  ];
  const isDominated = (journey, index) =>
    journeys.some(
      (otherJourney, otherIndex) =>
        !otherJourney.isCancelled &&
        (!missesConnection(otherJourney) || otherJourney.legs[0].run === journey.legs[0].run) &&
        isNoWorse(otherJourney, journey) &&
        (!isNoWorse(journey, otherJourney) || otherIndex < index),
    );
  return journeys
    .filter((journey, index) => journey.legs.length === 1 || !isDominated(journey, index))
    .filter(
      ({ departureMin, arrivalMin }) =>
        (arriveBy ? arrivalMin : departureMin) >= scenario.nowMin - DAY_MIN,
    )
    .map(({ legs, ...journey }) => ({ ...journey, runKeys: legs.map(({ run }) => run.key) }));
}
