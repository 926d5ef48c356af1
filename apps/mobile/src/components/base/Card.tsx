import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Box } from './Box';
import { Divider } from './Divider';

/** A rounded surface with a divider between its children. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Box backgroundColor="surface" borderRadius="l" overflow="hidden">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Box>
  );
}
