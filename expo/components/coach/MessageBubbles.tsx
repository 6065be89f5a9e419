import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.bubble, styles.question, { backgroundColor: colors.action }]}>
      <Text color="onAction" selectable aria-label={t('coach.askedLabel', { question: text })}>
        {text}
      </Text>
    </View>
  );
}

export function ReplyBubble({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column gap="sm" style={[styles.bubble, styles.reply, { backgroundColor: colors.aiSurface }]}>
      <Text selectable>{text}</Text>
      <Row gap="xs" align="flex-start">
        <Icon icon={Sparkles} color="ai" size="small" />
        <Text variant="caption" color="ai">
          {t('coach.note')}
        </Text>
      </Row>
    </Column>
  );
}

export function PendingReplyBubble(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('coach.pending')}
      gap="sm"
      style={[styles.bubble, styles.reply, { backgroundColor: colors.aiSurface }]}
    >
      <ActivityIndicator aria-hidden color={colors.ai} />
      <Text variant="detail" color="ai">
        {t('coach.pending')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  question: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomRightRadius: spacing.sm },
  reply: { alignSelf: 'flex-start', maxWidth: '96%', borderBottomLeftRadius: spacing.sm },
});
