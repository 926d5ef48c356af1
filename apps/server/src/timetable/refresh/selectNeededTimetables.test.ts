import { selectNeededTimetables } from './selectNeededTimetables';

function createRange(firstServiceDate, lastServiceDate) {
  return { firstServiceDate, lastServiceDate };
}

describe('selectNeededTimetables', () => {
  const older = createRange('2026-10-01', '2026-11-30');
  const newer = createRange('2026-11-09', '2026-12-31');

  it('keeps an older timetable that alone covers fromDate', () => {
    expect(selectNeededTimetables([older, newer], '2026-11-08')).toEqual([older, newer]);
  });

  it('drops an older timetable once a newer one covers its remaining dates', () => {
    expect(selectNeededTimetables([older, newer], '2026-11-09')).toEqual([newer]);
  });

  it('keeps an older timetable that ends after the newer one', () => {
    const shorter = createRange('2026-11-01', '2026-11-29');

    expect(selectNeededTimetables([older, shorter], '2026-11-09')).toEqual([older, shorter]);
  });

  it('drops an older timetable that two newer ones cover together', () => {
    const middle = createRange('2026-11-01', '2026-11-08');

    expect(selectNeededTimetables([older, middle, newer], '2026-11-05')).toEqual([middle, newer]);
  });

  it('keeps the newest timetable after it has expired', () => {
    expect(selectNeededTimetables([older, newer], '2027-06-01')).toEqual([newer]);
  });
});
