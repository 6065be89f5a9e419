import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { lightColors } from './colors';
import { ListRow, type ListRowProps } from './ListRow';
import { useColors } from './use-colors';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.action }}
          thumbColor={lightColors.card}
        />
      }
    />
  );
}
