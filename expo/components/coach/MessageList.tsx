import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type LayoutChangeEvent } from 'react-native';

import type { CoachMessage } from '@/db/coach-messages';

import { MessageRow, PendingExchangeRow } from './MessageRows';

interface MessageListProps {
  /** Newest first. */
  messages: readonly CoachMessage[];
  pendingQuestion: string | null;
  onLoadEarlier: () => void;
}

/** The list is inverted, so the latest message stays in view when the keyboard resizes it. */
export function MessageList({
  messages,
  pendingQuestion,
  onLoadEarlier,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<CoachMessage>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [latestReplyHeight, setLatestReplyHeight] = useState(0);
  const latestReplyId = messages[0]?.id;
  // A reply can be taller than the list, and an urgent one starts with the emergency numbers.
  const replyStartOffset = Math.max(latestReplyHeight - listHeight, 0);
  const offset = pendingQuestion === null ? replyStartOffset : 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [offset, pendingQuestion, latestReplyId]);

  function measureLatestReply(event: LayoutChangeEvent): void {
    setLatestReplyHeight(event.nativeEvent.layout.height);
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label={t('coach.thread')}
      data={messages}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          previousMessage={messages[index + 1]}
          onLayout={index === 0 ? measureLatestReply : undefined}
        />
      )}
      ListHeaderComponent={
        pendingQuestion === null ? null : <PendingExchangeRow question={pendingQuestion} />
      }
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
      onEndReached={onLoadEarlier}
      keyboardDismissMode="on-drag"
    />
  );
}
