import { render } from '@testing-library/react-native';
import { Navigation } from 'react-native-navigation';

import { ApplicationMock } from '../../apps/mobile/test/native/navigationMock';

function waitForAppearance(expectedName) {
  return new Promise((resolve) => {
    const subscription = Navigation.events().registerComponentDidAppearListener((event) => {
      if (event.componentName === expectedName) {
        subscription.remove();
        resolve();
      }
    });
  });
}

/**
 * Renders the library's mock with an empty screen, because it keeps the previous launch's layout in
 * module state. Resolves once that screen has appeared, so that the app never receives the event.
 */
export async function renderNavigationMock() {
  Navigation.registerComponent('Empty', () => () => null);
  await Navigation.setRoot({ root: { component: { name: 'Empty' } } });
  const appearance = waitForAppearance('Empty');
  const view = render(<ApplicationMock entryPoint={() => undefined} />);
  await appearance;
  return view;
}
