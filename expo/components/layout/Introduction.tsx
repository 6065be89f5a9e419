import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/design-system/Layout';
import { Logo } from '@/design-system/Logo';
import { Text } from '@/design-system/Text';
import { spacing, TITLE_MAX_FONT_SCALE } from '@/design-system/tokens';

interface IntroductionProps {
  title: string;
  text: string;
  hasLogo?: boolean;
}

/** The centred heading of a first-run screen. */
export function Introduction({ title, text, hasLogo }: IntroductionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      {hasLogo && (
        <View style={styles.logo}>
          <Logo size={88} />
        </View>
      )}
      <Text
        variant="title"
        align="center"
        role="heading"
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.sm },
  logo: { alignSelf: 'center', marginTop: spacing.xl, marginBottom: spacing.md },
});
