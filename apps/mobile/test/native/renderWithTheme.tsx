import { ThemeProvider } from '@shopify/restyle';
import { renderAsync } from '@testing-library/react-native';

import { themes } from '../../src/theme/themes';

export function renderWithTheme(element, colourScheme = 'light') {
  return renderAsync(element, {
    wrapper: ({ children }) => (
      <ThemeProvider theme={themes[colourScheme]}>{children}</ThemeProvider>
    ),
  });
}
