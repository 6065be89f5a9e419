import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface CheckboxRowProps {
  title: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ title, isChecked, onChange }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={title}
      leading={<Icon icon={isChecked ? SquareCheck : Square} color="action" size="large" />}
      trailing={null}
      onPress={() => onChange(!isChecked)}
    />
  );
}
