import { validateReplacement } from './validateReplacement';

const TODAY = '2026-11-09';
const OCTOBER = 'Thu, 01 Oct 2026 12:00:00 GMT';
const NOVEMBER = 'Wed, 04 Nov 2026 12:00:00 GMT';

function createRecord({ lastServiceDate = '2026-11-27', lastModified }) {
  return { lastServiceDate, validators: { lastModified } };
}

describe('validateReplacement', () => {
  it('accepts a download whose last service date is today', () => {
    const download = createRecord({ lastServiceDate: TODAY });

    expect(() => validateReplacement(download, createRecord({}), TODAY)).not.toThrow();
  });

  it('refuses a download with an earlier Last-Modified', () => {
    const download = createRecord({ lastModified: OCTOBER });
    const current = createRecord({ lastModified: NOVEMBER });

    expect(() => validateReplacement(download, current, TODAY)).toThrow(
      `Last-Modified must not be before ${NOVEMBER}; received ${OCTOBER}`,
    );
  });

  it('accepts an earlier Last-Modified once the current timetable has expired', () => {
    const download = createRecord({ lastModified: OCTOBER });
    const current = createRecord({ lastModified: NOVEMBER, lastServiceDate: '2026-11-08' });

    expect(() => validateReplacement(download, current, TODAY)).not.toThrow();
  });
});
