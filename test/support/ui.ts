import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Navigation } from 'react-native-navigation';

import { TABS_ID } from '../../apps/mobile/src/native/navigation/layouts';
import { VISIBLE_SCREEN_TEST_ID } from '../../apps/mobile/test/native/navigationMock';

/** Hidden screens stay mounted, so every query is scoped to the visible one. */
export function getVisibleScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

function getLabel({ props }) {
  return props.accessibilityLabel ?? props['aria-label'];
}

function describeVisibleScreen() {
  const texts = getVisibleScreen()
    .queryAllByText(/./)
    .map(({ props }) => [props.children].flat().join(''));
  return [...texts, ...getVisibleScreen().queryAllByLabelText(/./).map(getLabel)].join(' | ');
}

/** Unlike `findBy` queries, looks up the visible screen again for each attempt. */
function waitForElements(matcher, queryElements) {
  return waitFor(
    () => {
      const elements = queryElements(getVisibleScreen());
      if (elements.length === 0) {
        throw new Error(`No element matches ${matcher}`);
      }
      return elements;
    },
    {
      onTimeout: (error) =>
        new Error(`${error.message}. The screen shows: ${describeVisibleScreen()}`),
    },
  );
}

export async function findText(text) {
  const [element] = await waitForElements(text, (scope) => scope.queryAllByText(text));
  return element;
}

export async function findLabel(label) {
  const [element] = await waitForElements(label, (scope) => scope.queryAllByLabelText(label));
  return element;
}

export async function findTestId(testId) {
  const [element] = await waitForElements(testId, (scope) => scope.queryAllByTestId(testId));
  return element;
}

export async function findControl(name, role = 'button', state = {}) {
  const [element] = await waitForElements(name, (scope) =>
    scope.queryAllByRole(role, { name, ...state }),
  );
  return element;
}

/** Resolves to queries scoped to the first row whose spoken sentence matches `label`. */
export async function findRow(label) {
  return within(await findLabel(label));
}

/** Waits for a row that matches `label`, and lists the spoken sentences of all that do. */
export async function listRowLabels(label = /^\d\d:\d\d /, container = undefined) {
  const rows = await waitForElements(label, (scope) =>
    (container ? within(container) : scope).queryAllByLabelText(label),
  );
  return rows.map(getLabel);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await findControl(name, role, { disabled: false }));
}

export function pullToRefresh() {
  fireEvent(getVisibleScreen().UNSAFE_getByType(RefreshControl), 'refresh');
}

export async function pressBack() {
  fireEvent.press(await findTestId('back-button'));
}

export async function openTab(tabName) {
  const tab = await findTestId(`tab-${tabName}`);
  // Unlike a phone, the mock applies the last `currentTabId` again with each later option.
  Navigation.mergeOptions(TABS_ID, { bottomTabs: { currentTabId: null } });
  fireEvent.press(tab);
}
