import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/confirm-sheet';
import { IconButton } from '../../components/icon-button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Conversation } from '../../core/chat';
import { formatLocalDate } from '../../core/local-date';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';
import { useDayFormat } from '../../hooks/use-day-format';

interface ConversationRowProps {
  conversation: Conversation;
  onOpen(): void;
  onDelete(): void;
}

function ConversationRow({ conversation, onOpen, onDelete }: ConversationRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const { id, title, updatedAt } = conversation;
  const isOpen = useStoreState('chatHistory', (state) => state.conversationId === id);
  const formatClockTime = useClockFormat();
  const formatDay = useDayFormat();
  const instant = new Date(updatedAt);
  const timeLabel = `${formatDay(formatLocalDate(instant))}, ${formatClockTime(instant)}`;

  return (
    <View className={`flex-row items-center rounded-card pr-1 ${isOpen ? 'bg-raised' : ''}`}>
      <Touchable
        label={`${title}, ${timeLabel}`}
        onPress={onOpen}
        className="min-h-16 flex-1 justify-center gap-0.5 px-3 py-2"
      >
        <Text variant="item" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {timeLabel}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-2"
        variant="subtle"
        label={t('conversations.delete', { title })}
        onPress={onDelete}
      />
    </View>
  );
}

interface ConversationSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function ConversationSheet({ isOpen, onClose }: ConversationSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const { chatHistory } = useStores();
  const conversations = useStoreState('chatHistory', (state) => state.conversations);
  const [deletionTarget, setDeletionTarget] = useState<Conversation | null>(null);

  function openConversation({ id }: Conversation): void {
    void chatHistory.openConversation(id);
    onClose();
  }

  function confirmDeletion(): void {
    if (deletionTarget) void chatHistory.deleteConversation(deletionTarget.id);
    setDeletionTarget(null);
  }

  return (
    <>
      <Sheet
        hasOwnScroll
        isOpen={isOpen}
        title={t('conversations.title')}
        description={t('conversations.description')}
        onClose={onClose}
      >
        <FlashList
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ConversationRow
              conversation={item}
              onOpen={() => openConversation(item)}
              onDelete={() => setDeletionTarget(item)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          indicatorStyle="white"
          contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 8 }}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={deletionTarget !== null}
        title={t('conversations.confirmTitle')}
        description={t('conversations.confirmDescription', { title: deletionTarget?.title })}
        confirmLabel={t('conversations.confirm')}
        onConfirm={confirmDeletion}
        onClose={() => setDeletionTarget(null)}
      />
    </>
  );
}
