import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { IconButton } from '@/design-system/IconButton';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';

interface PeriodNavigatorProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onPrevious: () => void;
  onNext: () => void;
  isNextDisabled?: boolean;
}

export function PeriodNavigator({
  title,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  isNextDisabled,
}: PeriodNavigatorProps): ReactNode {
  return (
    <Row justify="space-between">
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={onPrevious} />
      <Text variant="subheading" align="center" role="heading" aria-live="polite">
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        onPress={onNext}
        isDisabled={isNextDisabled}
      />
    </Row>
  );
}
