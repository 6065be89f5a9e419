import type { ReactNode } from 'react';

import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';

interface FieldGroupProps {
  label: string;
  children: ReactNode;
}

/** Gives a set of options the caption that a text field has. */
export function FieldGroup({ label, children }: FieldGroupProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}
