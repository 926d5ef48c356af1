import type { RuleContext } from '../RuleContext';
import type { FavouriteRun, RiderSelection } from './FavouriteRun';

/** Small transactions let delivery start, and requests proceed, during a large disruption. */
const BATCH_RUN_COUNT = 100;

/** Evaluates `runs` lazily, so that the first pushes do not wait for the rules of every run. */
export function* iterateDueBatches(
  runs: Iterable<FavouriteRun>,
  context: RuleContext,
): Generator<RiderSelection[], void> {
  let batch: RiderSelection[] = [];
  for (const run of runs) {
    const selection = run.findDueSelection(context);
    if (selection) {
      batch.push(selection);
    }
    if (batch.length === BATCH_RUN_COUNT) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
