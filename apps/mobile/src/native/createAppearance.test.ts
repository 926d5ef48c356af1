import { Appearance } from 'react-native';

import { createAppearance } from './createAppearance';

const getColorScheme = jest.spyOn(Appearance, 'getColorScheme');
const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');

it('follows a dark system by default', () => {
  getColorScheme.mockReturnValue('dark');

  expect(createAppearance().getColourScheme()).toBe('dark');
});

it('prefers a light override to a dark system', () => {
  getColorScheme.mockReturnValue('dark');
  const appearance = createAppearance();

  appearance.setThemePreference('light');

  expect(appearance.getColourScheme()).toBe('light');
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme %s to native views as %s', (theme, nativeScheme) => {
  createAppearance().setThemePreference(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(nativeScheme);
});

it('notifies a listener when the preference changes', () => {
  const appearance = createAppearance();
  const listener = jest.fn();
  appearance.subscribe(listener);

  appearance.setThemePreference('dark');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('notifies a listener when the system scheme changes', () => {
  const listener = jest.fn();
  createAppearance().subscribe(listener);
  const [emitChange] = addChangeListener.mock.lastCall;

  emitChange({ colorScheme: 'dark' });

  expect(listener).toHaveBeenCalledTimes(1);
});
