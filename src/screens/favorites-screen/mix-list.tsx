import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/card-list';
import { Text } from '../../components/text';
import { FREE_MIX_LIMIT, type MixListItem, type SavedMix } from '../../core/saved-mix';
import { useStoreState } from '../../hooks/use-application';
import { MixCard } from './mix-card';
import { MixOptions } from './mix-options';

function FreeLimitNote({ mixCount }: { mixCount: number }): ReactElement {
  const { t } = useTranslation('favorites');
  return (
    <Text variant="caption" color="secondary" className="pb-3 pt-1 text-center">
      {mixCount > FREE_MIX_LIMIT
        ? t('overLimit')
        : t('freeMixCount', { mixCount, limit: FREE_MIX_LIMIT })}
    </Text>
  );
}

export function MixList({ items }: { items: MixListItem[] }): ReactElement {
  const isPremium = useStoreState('entitlement', (state) => state.isPremium);
  const [optionsMix, setOptionsMix] = useState<SavedMix | null>(null);

  return (
    <>
      <CardList
        items={items}
        getKey={({ mix }) => mix.id}
        renderCard={(item) => <MixCard {...item} onOpenOptions={setOptionsMix} />}
        footer={isPremium ? null : <FreeLimitNote mixCount={items.length} />}
      />
      {optionsMix && <MixOptions mix={optionsMix} onClose={() => setOptionsMix(null)} />}
    </>
  );
}
