import { isBlankItem, type ItemForm, readAmounts } from '@miska/core/meals/item-form';
import { findInvalidField } from '@miska/core/meals/item-validation';
import { findPlausibilityHint } from '@miska/core/meals/plausibility';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';

import { useEditor } from './editor-context';

interface ItemNoticeProps {
  item: ItemForm;
  isExpanded: boolean;
}

/** A plausibility hint, or a pointer to an error in the fields of a collapsed item. */
export function ItemNotice({ item, isExpanded }: ItemNoticeProps): ReactNode {
  const { t } = useTranslation();
  // A total weight of "260" is "2" first, at which an item can be under its minimum weight.
  const isErrorDeferred = useEditor(
    ({ form, hasFailedValidation }) => form.totalGramsText !== null && !hasFailedValidation,
  );
  const isInvalid = !isBlankItem(item) && findInvalidField(item) !== undefined;
  if (isInvalid && !isExpanded && !isErrorDeferred) {
    return (
      <Row gap="sm" style={styles.notice}>
        <Icon icon={CircleAlert} color="danger" size="small" />
        <Text variant="caption" color="danger" role="alert">
          {t('mealEditor.errors.invalidItem')}
        </Text>
      </Row>
    );
  }
  const hint = findPlausibilityHint(readAmounts(item));
  if (!hint) {
    return null;
  }
  return (
    <Row gap="sm" style={styles.notice}>
      <Icon icon={Info} color="overGoal" size="small" />
      <Text variant="caption" color="textSecondary" aria-live="polite">
        {t(`mealEditor.hints.${hint}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
