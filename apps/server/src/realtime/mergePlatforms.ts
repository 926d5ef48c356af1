import type { PlatformUpdate } from '../feeds/FeedUpdate';
import { getRunEndMs } from '../timetable/getRunEndMs';
import { findRunByKey, findRunByTripNumber } from '../timetable/runMatching';
import type { TransitState } from '../transit/TransitState';
import { isRunRetained } from './isRunRetained';
import type { PlatformAssignment } from './RealtimeSnapshot';
import type { SnapshotChange } from './SnapshotChange';

/** Applies one station's departure list. A run that has left the list keeps its platform. */
export function mergePlatforms(
  { schedule, snapshot, nowMs }: TransitState,
  stationId: string,
  platformUpdates: readonly PlatformUpdate[],
): SnapshotChange {
  const previousByRunKey = snapshot.platformsByStationId.get(stationId);
  const assignmentsByRunKey = new Map<string, PlatformAssignment>();

  for (const { tripNumber, departureMs, platform } of platformUpdates) {
    const run = findRunByTripNumber(schedule, tripNumber, departureMs);
    if (run?.trip.pattern.calls.some((call) => call.stationId === stationId)) {
      const previous = previousByRunKey?.get(run.key);
      assignmentsByRunKey.set(run.key, assignPlatform(previous, platform, nowMs));
    }
  }
  const unmatchedCount = platformUpdates.length - assignmentsByRunKey.size;

  for (const [runKey, previous] of previousByRunKey ?? []) {
    const run = findRunByKey(schedule, runKey);
    if (run && !assignmentsByRunKey.has(runKey) && isRunRetained(getRunEndMs(run), nowMs)) {
      assignmentsByRunKey.set(runKey, { ...previous, isListed: false });
    }
  }
  const platformsByStationId = new Map(snapshot.platformsByStationId);
  platformsByStationId.set(stationId, assignmentsByRunKey);
  return { platformsByStationId, unmatchedCount };
}

function assignPlatform(
  previous: PlatformAssignment | undefined,
  platform: string | null,
  nowMs: number,
): PlatformAssignment {
  const previousPlatform = previous?.lastAssignedPlatform ?? null;
  if (platform === null) {
    return { platform, lastAssignedPlatform: previousPlatform, change: null, isListed: true };
  }
  const hasChanged = previousPlatform !== null && previousPlatform !== platform;
  const change = hasChanged ? { previousPlatform, changedAtMs: nowMs } : (previous?.change ?? null);
  return { platform, lastAssignedPlatform: platform, change, isListed: true };
}
