import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Pages } from '@/hooks/usePages';
import { space } from '@/theme';
import { bodyStyles } from '@/ui/Scroll';

import { ReadFailure } from './Failure';

export interface PagedListProps<Item> {
  label: string;
  pages: Pages<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  paddingBottom?: number;
}

/** Cards that are read and drawn only as they come near the screen. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const { label, pages, keyOf, renderItem, empty, paddingBottom = space.xl } = props;
  if (pages.error) return <ReadFailure cause={pages.error.message} onRetry={pages.retry} />;
  if (!pages.items) return null;
  return (
    <FlatList
      aria-label={label}
      data={pages.items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={empty}
      onEndReached={pages.readMore}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[bodyStyles.content, { gap: 14, paddingBottom }]}
    />
  );
}
