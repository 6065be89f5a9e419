import { type LocalDate, toLocalDate } from '@miska/core/calendar/local-date';
import { memo, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { CoachMessage } from '@/db/coach-messages';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';

import { PendingReplyBubble, QuestionBubble, ReplyBubble } from './MessageBubbles';

function getMessageDate(message: CoachMessage): LocalDate {
  return toLocalDate(new Date(message.at));
}

interface MessageRowProps extends Pick<ViewProps, 'onLayout'> {
  message: CoachMessage;
  previousMessage?: CoachMessage;
}

/** Memoized, since the list renders again on each keystroke in the composer. */
export const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  onLayout,
}: MessageRowProps) {
  const { formatDay } = useFormatter();
  const { today } = useCalendar();
  const date = getMessageDate(message);
  const isFirstOfDay = !previousMessage || getMessageDate(previousMessage) !== date;
  const Bubble = message.role === 'user' ? QuestionBubble : ReplyBubble;
  return (
    <Column gap="md" onLayout={onLayout} style={styles.row}>
      {isFirstOfDay && (
        <Text variant="captionStrong" color="textSecondary" align="center" role="heading">
          {formatDay(date, today)}
        </Text>
      )}
      <Bubble text={message.text} />
    </Column>
  );
});

export function PendingExchangeRow({ question }: { question: string }): ReactNode {
  return (
    <Column gap="md" style={styles.row}>
      <QuestionBubble text={question} />
      <PendingReplyBubble />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
