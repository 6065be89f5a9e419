import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AiActionsLeft } from '@/components/ai/AiActionsLeft';
import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { Icon } from '@/design-system/Icon';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useIsConnected } from '@/hooks/network';

import type { MealSubmission } from './use-meal-submission';

function SubmissionStatus({ errorText }: Pick<MealSubmission, 'errorText'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (errorText !== null) {
    return <Callout icon={CircleAlert} tone="danger" text={errorText} />;
  }
  if (isConnected) {
    return <AiActionsLeft />;
  }
  return (
    <Row gap="xs" justify="center">
      <Icon icon={CloudOff} size="small" />
      <Text variant="caption" color="textSecondary">
        {t('logMeal.offline')}
      </Text>
    </Row>
  );
}

interface LogMealFooterProps {
  submission: MealSubmission;
  isInputEmpty: boolean;
  isCapturingVoice: boolean;
}

export function LogMealFooter({
  submission,
  isInputEmpty,
  isCapturingVoice,
}: LogMealFooterProps): ReactNode {
  const { t } = useTranslation();
  const isDisabled = submission.isBusy || isCapturingVoice;
  return (
    <Column gap="sm">
      <SubmissionStatus errorText={submission.errorText} />
      <Row gap="xs" canWrap justify="center">
        <Button
          label={t('logMeal.enterManually')}
          variant="plain"
          isDisabled={isDisabled}
          onPress={submission.enterManually}
        />
        <Button
          label={t('ai.estimate')}
          icon={Sparkles}
          isDisabled={isDisabled || isInputEmpty}
          isLoading={submission.isEstimating}
          onPress={submission.estimateMeal}
          style={styles.estimateButton}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  estimateButton: { flexGrow: 1 },
});
