import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Box } from './Box';
import { Divider } from './Divider';
import { useScrollProps } from './useScrollProps';

/** Fills a tall phone, so that the first frame has no blank area. */
const INITIAL_ROW_COUNT = 14;

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement | null;
  isRefreshable?: boolean;
}

/** A virtualised list whose rows look like one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  isRefreshable = false,
}: CardListProps<Item>): ReactNode {
  const scrollProps = useScrollProps(isRefreshable);
  return (
    <FlatList
      {...scrollProps}
      data={items}
      keyExtractor={getKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        header ? (
          <Box gap="s" marginBottom="s">
            {header}
          </Box>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Box gap="s" marginTop="s">
            {footer}
          </Box>
        ) : null
      }
      renderItem={({ item, index }) => {
        const topRadius = index === 0 ? 'l' : undefined;
        const bottomRadius = index === items.length - 1 ? 'l' : undefined;
        return (
          <Box
            backgroundColor="surface"
            overflow="hidden"
            borderTopLeftRadius={topRadius}
            borderTopRightRadius={topRadius}
            borderBottomLeftRadius={bottomRadius}
            borderBottomRightRadius={bottomRadius}
          >
            {renderRow(item)}
          </Box>
        );
      }}
    />
  );
}
