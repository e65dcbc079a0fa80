import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GUTTER } from '../theme';

interface CardListProps<Item> {
  items: Item[];
  footer?: ReactElement | null;
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
}

/** One column of cards within the gutters. Only the cards near the viewport are mounted. */
export function CardList<Item>({
  items,
  footer,
  getKey,
  renderCard,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="pb-3">{renderCard(item)}</View>}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}
    />
  );
}
