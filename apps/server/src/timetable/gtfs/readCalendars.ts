import { calendarDateSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import { getOrInsert } from '../../collections/getOrInsert';
import type { ServiceCalendar } from '../ServiceCalendar';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';

/** The index is the day of the week. */
export const DAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];
const CALENDAR_COLUMNS = ['service_id', ...DAY_COLUMNS, 'start_date', 'end_date'];
const EXCEPTION_COLUMNS = ['service_id', 'date', 'exception_type'];
const SERVICE_ADDED = '1';

const dateSchema = z
  .string()
  .transform((text) => `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`)
  .refine(
    (date) => calendarDateSchema.safeParse(date).success,
    'must be a date in the form YYYYMMDD',
  );
const flagSchema = z.enum(['0', '1'], 'must be 0 or 1');
const exceptionTypeSchema = z.enum(['1', '2'], 'must be 1 or 2');

function parseWeeklyService(row: GtfsRow): ServiceCalendar['weekly'] {
  const startDate = row.getValue('start_date', dateSchema);
  const endDate = row.getValue('end_date', dateSchema);
  if (endDate < startDate) {
    throw row.createError('end_date', 'must not be before start_date');
  }
  const daysOfWeek = DAY_COLUMNS.flatMap((column, dayOfWeek) =>
    row.getValue(column, flagSchema) === '1' ? [dayOfWeek] : [],
  );
  return { daysOfWeek, startDate, endDate };
}

function addException({ exceptions }: ServiceCalendar, row: GtfsRow): void {
  const date = row.getValue('date', dateSchema);
  const isAdded = row.getValue('exception_type', exceptionTypeSchema) === SERVICE_ADDED;
  if (exceptions.get(date) === !isAdded) {
    throw row.createError('date', 'must not be both added and removed');
  }
  exceptions.set(date, isAdded);
}

/** Reads calendar.txt and calendar_dates.txt by `service_id`. Either file can be absent. */
export async function readCalendars(archive: GtfsArchive): Promise<Map<string, ServiceCalendar>> {
  const calendarsByServiceId = new Map<string, ServiceCalendar>();
  if (archive.hasFile('calendar.txt')) {
    await archive.readRows('calendar.txt', CALENDAR_COLUMNS, (row) => {
      calendarsByServiceId.set(row.getUniqueId('service_id', calendarsByServiceId), {
        weekly: parseWeeklyService(row),
        exceptions: new Map(),
      });
    });
  }
  if (archive.hasFile('calendar_dates.txt')) {
    await archive.readRows('calendar_dates.txt', EXCEPTION_COLUMNS, (row) => {
      const serviceId = row.getText('service_id');
      const calendar = getOrInsert(calendarsByServiceId, serviceId, () => ({
        exceptions: new Map(),
      }));
      addException(calendar, row);
    });
  }
  return calendarsByServiceId;
}
