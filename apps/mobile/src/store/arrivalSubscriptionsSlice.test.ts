import { createInstant } from '../../test/factories/records';
import { arrivalSubscriptionsSlice, saveSubscription } from './arrivalSubscriptionsSlice';

function createSubscription(id) {
  return { id, schedArr: createInstant('08:30') };
}

/** Saves `id` beside five subscriptions to arrivals at 08:30, and lists the resulting ids. */
function applySave(id, time) {
  const subscriptions = ['a', 'b', 'c', 'd', 'e'].map(createSubscription);
  const action = saveSubscription({
    subscription: createSubscription(id),
    nowMs: Date.parse(createInstant(time)),
  });
  return arrivalSubscriptionsSlice.reducer(subscriptions, action).map((saved) => saved.id);
}

it('refuses a sixth subscription', () => {
  expect(applySave('f', '11:29')).toEqual(['a', 'b', 'c', 'd', 'e']);
});

it('drops subscriptions 3 hours after their scheduled arrival', () => {
  expect(applySave('f', '11:30')).toEqual(['f']);
});
