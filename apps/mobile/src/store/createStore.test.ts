import { FakeDevice } from '../../test/fakes/FakeDevice';
import storedVersion1 from '../../test/fixtures/storedState.v1.json';
import { createStore } from './createStore';
import { updatePrefs } from './prefsSlice';

function createDeviceWithState(json) {
  return new FakeDevice({ storedItems: new Map([['state', json]]) });
}

it('opens format version 1 whole', () => {
  const store = createStore(createDeviceWithState(JSON.stringify(storedVersion1)));

  expect(store.getState()).toMatchObject(storedVersion1.state);
});

it('keeps a change for the next launch', () => {
  const device = new FakeDevice();

  createStore(device).dispatch(updatePrefs({ leadMin: 45 }));

  expect(createStore(device).getState().prefs.leadMin).toBe(45);
});

it('keeps the install id of the first launch', () => {
  const device = new FakeDevice();

  const { installId } = createStore(device).getState().installation;

  expect(createStore(device).getState().installation.installId).toBe(installId);
});

it.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['a later version', JSON.stringify({ ...storedVersion1, version: 2 })],
])('keeps a copy of %s before starting empty', (_description, json) => {
  const device = createDeviceWithState(json);

  createStore(device);

  expect(device.storedItems.get('unreadableState')).toBe(json);
});
