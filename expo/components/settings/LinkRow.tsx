import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from '@/design-system/IconTile';
import { ListRow, type ListRowProps } from '@/design-system/ListRow';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'value'> {
  icon: LucideIcon;
  href: Href;
}

export function LinkRow({ icon, href, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} />}
      onPress={() => router.navigate(href)}
    />
  );
}
