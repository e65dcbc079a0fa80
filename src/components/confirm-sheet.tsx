import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  isBusy,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <View className="gap-3 pt-2">
        <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button variant="secondary" label={t('cancel')} onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
