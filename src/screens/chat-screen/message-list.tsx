import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import { Text } from '../../components/text';
import type { ChatMessage } from '../../core/chat';
import { formatLocalDate } from '../../core/local-date';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useDayFormat } from '../../hooks/use-day-format';
import { GUTTER } from '../../theme';
import { AssistantBubble, UserBubble } from './message-bubble';
import { useScrollPinning } from './use-scroll-pinning';

/**
 * The day heading is part of its message's row. The list keeps its scroll position by the first
 * visible row, and a separate heading row would disappear when an older page is prepended.
 */
interface ListRow {
  message: ChatMessage;
  isFirstOfDay: boolean;
}

function createRows(messages: ChatMessage[]): ListRow[] {
  const dates = messages.map(({ createdAt }) => formatLocalDate(new Date(createdAt)));
  return messages.map((message, index) => ({
    message,
    isFirstOfDay: dates[index] !== dates[index - 1],
  }));
}

function DayHeading({ timestamp }: { timestamp: string }): ReactElement {
  const formatDay = useDayFormat();
  return (
    <Text variant="caption" color="secondary" role="heading" className="pb-1.5 pt-3 text-center">
      {formatDay(formatLocalDate(new Date(timestamp)))}
    </Text>
  );
}

function renderRow({ item: { message, isFirstOfDay } }: { item: ListRow }): ReactElement {
  const Bubble = message.role === 'user' ? UserBubble : AssistantBubble;
  return (
    <>
      {isFirstOfDay && <DayHeading timestamp={message.createdAt} />}
      <Bubble message={message} />
    </>
  );
}

/** The open conversation. It starts at the end, and loads older pages as the user scrolls up. */
export function MessageList(): ReactElement {
  const { chatHistory } = useStores();
  const messages = useStoreState('chatHistory', (state) => state.messages);
  const pendingReply = useStoreState('chatReply', (state) => state.pendingReply);
  const lastMessage = messages.at(-1);
  const isAwaitingReply = lastMessage?.status === 'sending';
  const pinningProps = useScrollPinning<ListRow>(isAwaitingReply);

  const messageRows = useMemo(() => createRows(messages), [messages]);
  const rows =
    isAwaitingReply && pendingReply
      ? [...messageRows, { message: pendingReply, isFirstOfDay: false }]
      : messageRows;

  return (
    <FlashList
      {...pinningProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.message.id}
      getItemType={(row) => row.message.role}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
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
