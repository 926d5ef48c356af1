import { DELAYED_THRESHOLD_MIN } from '@departure-tracker/domain';

/** `delaySeconds` is null without a prediction. */
export function isDelayed(delaySeconds: number | null): boolean {
  return delaySeconds !== null && delaySeconds >= DELAYED_THRESHOLD_MIN * 60;
}
