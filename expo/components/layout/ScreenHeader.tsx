import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/design-system/IconButton';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing, TITLE_MAX_FONT_SCALE, TOUCH_TARGET_SIZE } from '@/design-system/tokens';

import { navigateBack } from './navigate-back';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  backIcon = 'back',
  onBack = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={backIcon === 'close' ? X : ChevronLeft}
        label={t(`common.${backIcon}`)}
        onPress={onBack}
      />
      <Column flex={1}>
        <Text
          variant="subheading"
          align="center"
          role="heading"
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  trailing: { minWidth: TOUCH_TARGET_SIZE },
});
