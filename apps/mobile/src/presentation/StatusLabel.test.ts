import { createBoardRow, createJourney } from '../../test/factories/records';
import { getBoardRowStatus, getJourneyStatus, getSearchResultStatus } from './StatusLabel';

describe('getBoardRowStatus', () => {
  it.each([
    ['Scheduled', 'without a prediction', {}],
    [
      'Scheduled',
      'for an estimate under 5 minutes',
      { delayMin: 3, stop: { predictedTime: '08:03', isEstimate: true } },
    ],
    ['On time', 'when delayMin is 4', { delayMin: 4, stop: { predictedTime: '08:04' } }],
    ['Delayed +5 min', 'when delayMin is exactly 5', { delayMin: 5 }],
    ['Arrived', 'for a late run once it is observed', { delayMin: 9, stop: { hasArrived: true } }],
    ['Not stopping', 'for a skipped stop of a late run', { delayMin: 9, stop: { skipped: true } }],
    [
      'Cancelled',
      'for a skipped stop of a cancelled run',
      { status: 'cancelled', stop: { skipped: true } },
    ],
  ])('reads "%s" %s', (expectedText, _condition, overrides) => {
    const status = getBoardRowStatus(createBoardRow(overrides), 'arrival', 'live');

    expect(status.text).toBe(expectedText);
  });

  it.each(['stale', 'cached'])('does not read "On time" from %s data', (freshness) => {
    const boardRow = createBoardRow({ stop: { predictedTime: '08:00' } });

    expect(getBoardRowStatus(boardRow, 'departure', freshness).text).toBe('Scheduled');
  });

  it('does not read "Arrived" for a departure that is at its platform', () => {
    const boardRow = createBoardRow({ stop: { predictedTime: '08:00', hasArrived: true } });

    expect(getBoardRowStatus(boardRow, 'departure', 'live').text).toBe('On time');
  });
});

describe('a journey under way', () => {
  const journey = createJourney({
    status: 'running',
    boarding: { hasDeparted: true },
    alighting: { predictedTime: '08:30' },
  });

  it('reads "Running"', () => {
    expect(getJourneyStatus(journey, 'live').text).toBe('Running');
  });

  it('reads "On time" as a search result', () => {
    expect(getSearchResultStatus(journey, 'live').text).toBe('On time');
  });

  it('reads "Scheduled" from cached data', () => {
    expect(getJourneyStatus(journey, 'cached').text).toBe('Scheduled');
  });
});
