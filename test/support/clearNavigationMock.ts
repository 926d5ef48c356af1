import { Navigation } from 'react-native-navigation';

/** The library's mock keeps its layout in module state, which the next launch would render. */
export async function clearNavigationMock() {
  Navigation.registerComponent('Empty', () => () => null);
  await Navigation.setRoot({ root: { component: { name: 'Empty' } } });
}
