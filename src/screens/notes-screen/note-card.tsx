import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/card';
import { SwipeableRow } from '../../components/swipeable-row';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { getNotePreview, type NoteSummary } from '../../core/note';

interface NoteCardProps {
  note: NoteSummary;
  timeLabel: string;
  onOpen(): void;
  onRemove(): Promise<void>;
}

export function NoteCard({ note, timeLabel, onOpen, onRemove }: NoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { heading, text } = getNotePreview(note);

  return (
    <SwipeableRow actionLabel={t('delete')} onRemove={onRemove}>
      {(actionProps) => (
        <Card>
          <Touchable
            {...actionProps}
            label={[heading, text, timeLabel].filter(Boolean).join(', ')}
            onPress={onOpen}
            className="gap-1 px-4 py-3.5"
          >
            <Text variant="item" numberOfLines={text === '' ? 3 : 1}>
              {heading}
            </Text>
            {text !== '' && (
              <Text variant="detail" color="secondary" numberOfLines={2}>
                {text}
              </Text>
            )}
            <Text variant="caption" color="inactive" className="mt-1">
              {timeLabel}
            </Text>
          </Touchable>
        </Card>
      )}
    </SwipeableRow>
  );
}
