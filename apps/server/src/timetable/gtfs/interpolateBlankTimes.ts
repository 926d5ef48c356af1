import { getItem } from '../../collections/getItem';
import { BLANK_TIME, type GtfsStopTime } from './StopTimeTable';

/** Spaces stops without a time evenly between the timed stops around them. Mutates `stopTimes`. */
export function interpolateBlankTimes(stopTimes: readonly GtfsStopTime[]): void {
  let fromIndex = 0;
  stopTimes.forEach(({ arrivalSeconds: toSeconds }, toIndex) => {
    if (toSeconds === BLANK_TIME) {
      return;
    }
    const fromSeconds = getItem(stopTimes, fromIndex).departureSeconds;
    for (let index = fromIndex + 1; index < toIndex; index += 1) {
      const fraction = (index - fromIndex) / (toIndex - fromIndex);
      const stopTime = getItem(stopTimes, index);
      stopTime.arrivalSeconds = Math.round(fromSeconds + fraction * (toSeconds - fromSeconds));
      stopTime.departureSeconds = stopTime.arrivalSeconds;
    }
    fromIndex = toIndex;
  });
}
