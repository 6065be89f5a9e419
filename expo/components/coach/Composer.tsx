import { cleanText } from '@miska/core/input/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AiActionsLeft } from '@/components/ai/AiActionsLeft';
import { Callout } from '@/design-system/Callout';
import { IconButton } from '@/design-system/IconButton';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { TextField } from '@/design-system/TextField';
import { spacing } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';
import { useIsConnected } from '@/hooks/network';

import type { QuestionDraft } from './use-question-draft';

const MAX_INPUT_HEIGHT = 120;

export function Composer({ draft }: { draft: QuestionDraft }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isConnected = useIsConnected();
  const { text, isPending, errorText, changeText, sendQuestion } = draft;

  return (
    <Column gap="sm" style={[styles.composer, { borderColor: colors.track }]}>
      {errorText !== null && <Callout icon={CircleAlert} tone="danger" text={errorText} />}
      <Row gap="sm" align="flex-end">
        <Column flex={1}>
          <TextField
            label={t('coach.question')}
            isLabelHidden
            placeholder={t('coach.placeholder')}
            multiline
            editable={!isPending}
            value={isPending ? '' : text}
            onChangeText={changeText}
            style={styles.input}
          />
        </Column>
        {/* Send stays enabled offline and with no action left: an urgent question needs neither. */}
        <IconButton
          icon={ArrowUp}
          label={t('coach.send')}
          color="onAction"
          background="action"
          isDisabled={isPending || cleanText(text) === ''}
          onPress={() => sendQuestion(text)}
        />
      </Row>
      {isConnected ? (
        <AiActionsLeft />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('coach.offline')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
