import type { ReactElement, ReactNode } from 'react';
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
  /** Shown above the buttons. */
  children?: ReactNode;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  isBusy,
  children,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <View className="gap-3 pt-2">
        {children}
        <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button variant="secondary" label={t('cancel')} onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
