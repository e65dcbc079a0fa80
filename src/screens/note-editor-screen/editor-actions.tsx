import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { useKeyboardOverlap } from '../../hooks/use-keyboard-overlap';

interface EditorActionsProps {
  isBlank: boolean;
  onShare(): void;
  onDelete(): void;
}

/** Return starts a new line in a note, so the keyboard needs a button that hides it. */
export function EditorActions({
  isBlank,
  onShare,
  onDelete,
}: EditorActionsProps): ReactElement | null {
  const { t } = useTranslation(['notes', 'common']);
  const isKeyboardVisible = useKeyboardOverlap() > 0;

  if (isKeyboardVisible) {
    return (
      <IconButton
        icon="check"
        variant="primary"
        label={t('common:done')}
        onPress={() => Keyboard.dismiss()}
      />
    );
  }
  if (isBlank) return null;
  return (
    <>
      <IconButton icon="share" label={t('editor.share')} onPress={onShare} />
      <IconButton icon="trash-2" label={t('editor.delete')} onPress={onDelete} />
    </>
  );
}
