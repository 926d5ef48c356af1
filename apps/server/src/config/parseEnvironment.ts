import { describeIssues } from '../http/describeIssues';
import { type Environment, environmentSchema } from './environmentSchema';

const APNS_VARIABLES = ['APNS_KEY_PATH', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;
const GTFS_REALTIME_VARIABLES = [
  'GTFS_REALTIME_TRIP_UPDATES_URL',
  'GTFS_REALTIME_VEHICLE_POSITIONS_URL',
  'GTFS_REALTIME_ALERTS_URL',
] as const;

function assertCompleteApnsSettings(environment: Environment): void {
  const setName = APNS_VARIABLES.find((name) => environment[name]);
  const missingNames = APNS_VARIABLES.filter((name) => !environment[name]);
  if (setName && missingNames.length > 0) {
    throw new Error(`${missingNames.join(', ')}: required when ${setName} is set`);
  }
}

function assertSingleRealtimeSource(environment: Environment): void {
  const setName = GTFS_REALTIME_VARIABLES.find((name) => environment[name]);
  if (setName && environment.METROLINX_API_KEY) {
    throw new Error(`${setName}: cannot be combined with METROLINX_API_KEY`);
  }
}

/** A blank variable counts as unset. An error names the variable, but no value: it may be secret. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const trimmedEntries = Object.entries(variables).map(([name, value]) => [name, value?.trim()]);
  const setVariables: unknown = Object.fromEntries(trimmedEntries.filter(([, value]) => value));
  const { data: environment, error } = environmentSchema.safeParse(setVariables);
  if (error) {
    throw new Error(describeIssues(error, 'environment'));
  }
  assertCompleteApnsSettings(environment);
  assertSingleRealtimeSource(environment);
  return environment;
}
