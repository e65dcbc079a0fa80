import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';

import { Text } from '../../components/text';
import type { ChatMessage } from '../../core/chat';
import { formatLocalDate } from '../../core/local-date';
import { useStores, useStoreState } from '../../hooks/use-application';
import { GUTTER } from '../../theme';
import { AssistantBubble, UserBubble } from './message-bubble';
import { useDayLabel } from './use-day-label';

interface ListRow {
  type: ChatMessage['role'] | 'day';
  key: string;
  /** In a day row, the first message of that day. */
  message: ChatMessage;
}

function createMessageRow(message: ChatMessage): ListRow {
  return { type: message.role, key: message.id, message };
}

function createRows(messages: ChatMessage[]): ListRow[] {
  const dates = messages.map(({ createdAt }) => formatLocalDate(new Date(createdAt)));
  return messages.flatMap((message, index): ListRow[] =>
    dates[index] === dates[index - 1]
      ? [createMessageRow(message)]
      : [{ type: 'day', key: `day-${message.id}`, message }, createMessageRow(message)],
  );
}

function DayHeading({ timestamp }: { timestamp: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary" role="heading" className="pb-1.5 pt-3 text-center">
      {useDayLabel(timestamp)}
    </Text>
  );
}

function renderRow({ item: { type, message } }: { item: ListRow }): ReactElement {
  if (type === 'day') return <DayHeading timestamp={message.createdAt} />;
  return type === 'user' ? <UserBubble message={message} /> : <AssistantBubble message={message} />;
}

/** The open conversation. It starts at the end, and loads older pages as the user scrolls up. */
export function MessageList(): ReactElement {
  const { chatHistory } = useStores();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const messages = useStoreState('chatHistory', (state) => state.messages);
  const pendingReply = useStoreState('chatReply', (state) => state.pendingReply);
  const lastMessage = messages.at(-1);
  const isAwaitingReply = lastMessage?.status === 'sending';

  const messageRows = useMemo(() => createRows(messages), [messages]);
  const rows =
    isAwaitingReply && pendingReply
      ? [...messageRows, createMessageRow(pendingReply)]
      : messageRows;

  // The list follows new content only from near its end, and the user may send from anywhere.
  useEffect(() => {
    if (isAwaitingReply) listRef.current?.scrollToEnd({ animated: false });
  }, [isAwaitingReply]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.2,
        animateAutoScrollToBottom: false,
      }}
      onStartReached={chatHistory.loadOlderMessages}
      onStartReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      indicatorStyle="white"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 6 }}
    />
  );
}
