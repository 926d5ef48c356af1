import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

function subscribeInStatus(status) {
  AppState.currentState = status;
  const reports = [];
  appLifecycle.subscribe((isForeground) => reports.push(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  return { reports, emitStatus };
}

it('reports the current state when subscribing', () => {
  const { reports } = subscribeInStatus('background');

  expect(reports).toEqual([false]);
});

it('reports a move to the background and the return', () => {
  const { reports, emitStatus } = subscribeInStatus('active');

  emitStatus('background');
  emitStatus('active');

  expect(reports).toEqual([true, false, true]);
});

it('reports no change while a system dialog covers the app', () => {
  const { reports, emitStatus } = subscribeInStatus('active');

  emitStatus('inactive');
  emitStatus('active');

  expect(reports).toEqual([true]);
});
