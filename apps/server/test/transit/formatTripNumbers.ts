/** Identifies a journey as "1110", or as "1110+9010" when it has two legs. */
export function formatTripNumbers(journey) {
  return journey.legs.map((leg) => leg.tripNumber).join('+');
}
