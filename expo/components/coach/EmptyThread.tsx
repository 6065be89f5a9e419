import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/design-system/EmptyState';
import { Icon } from '@/design-system/Icon';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { spacing } from '@/design-system/tokens';

const STARTERS = [
  { textKey: 'coach.starters.week', icon: ChartColumn },
  { textKey: 'coach.starters.dinner', icon: Soup },
  { textKey: 'coach.starters.protein', icon: Egg },
  { textKey: 'coach.starters.water', icon: Droplet },
] as const;

interface EmptyThreadProps {
  /** `false` while the composer holds text, which a starter question would replace. */
  hasStarters: boolean;
  onAsk: (question: string) => void;
}

export function EmptyThread({ hasStarters, onAsk }: EmptyThreadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon={Sparkles} title={t('coach.empty.title')} text={t('coach.empty.text')} />
      {hasStarters && (
        <ListSection footnote={t('coach.empty.footnote')}>
          {STARTERS.map(({ textKey, icon }) => (
            <ListRow
              key={textKey}
              title={t(textKey)}
              leading={<Icon icon={icon} color="ai" />}
              trailing={null}
              onPress={() => onAsk(t(textKey))}
            />
          ))}
        </ListSection>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
