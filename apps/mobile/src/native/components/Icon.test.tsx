import { render, screen } from '@testing-library/react-native';

import { Icon } from './Icon';

it('draws an outline in the given colour and size', () => {
  render(<Icon name="star" size={20} colour="#0B57D0" />);

  expect(screen.root.props).toMatchObject({ width: 20, stroke: '#0B57D0' });
});
