import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Sound, SoundCategory, SoundGroup } from '../core/catalog';
import { GUTTER } from '../theme';
import { SectionHeading } from './section-heading';

type GridRow =
  | { type: 'heading'; key: string; category: SoundCategory }
  | { type: 'sounds'; key: string; sounds: (Sound | undefined)[] };

function createRows(groups: SoundGroup[], columnCount: number): GridRow[] {
  return groups.flatMap(({ category, sounds }): GridRow[] => [
    { type: 'heading', key: category, category },
    ...Array.from({ length: Math.ceil(sounds.length / columnCount) }, (_, rowIndex): GridRow => ({
      type: 'sounds',
      key: `${category}-${rowIndex}`,
      sounds: Array.from(
        { length: columnCount },
        (_, columnIndex) => sounds[rowIndex * columnCount + columnIndex],
      ),
    })),
  ]);
}

interface SoundGridProps {
  groups: SoundGroup[];
  columnCount: number;
  renderSound(sound: Sound): ReactElement;
}

/** Sounds under category headings. Only the rows near the viewport are mounted. */
export function SoundGrid({ groups, columnCount, renderSound }: SoundGridProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => createRows(groups, columnCount), [columnCount, groups]);

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'heading') return <SectionHeading title={t(`categories.${row.category}`)} />;
    return (
      <View className="flex-row gap-3 pb-3">
        {row.sounds.map((sound, columnIndex) => (
          <View key={columnIndex} className="flex-1">
            {sound && renderSound(sound)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}
    />
  );
}
