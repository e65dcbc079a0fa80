import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../../components/skeleton';

export function ReportSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 justify-end gap-3 overflow-hidden px-5 pb-3"
    >
      <View className="gap-4 px-1 pb-2">
        <Skeleton className="h-5 w-32 rounded-full" />
        <Skeleton className="h-20 w-36 rounded-card" />
        <Skeleton className="h-5 w-28 rounded-full" />
      </View>
      <View className="flex-row gap-3">
        <Skeleton className="h-[88px] flex-1 rounded-card" />
        <Skeleton className="h-[88px] flex-1 rounded-card" />
      </View>
      <Skeleton className="h-[74px] rounded-card" />
      <Skeleton className="mx-1 my-4 h-3 w-40 rounded-full" />
    </View>
  );
}
