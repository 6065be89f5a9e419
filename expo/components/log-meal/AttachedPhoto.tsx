import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system/IconButton';
import { TILE_SHAPE } from '@/design-system/IconTile';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';

import { InputPhoto } from './InputPhoto';
import type { MealInput } from './use-meal-input';

/** Shows on the other tabs that the Photo tab's photo is part of the meal. */
export function AttachedPhoto({ input }: { input: MealInput }): ReactNode {
  const { t } = useTranslation();
  if (!input.photo) {
    return null;
  }
  return (
    <ListSection>
      <ListRow
        leading={<InputPhoto uri={input.photo.uri} style={TILE_SHAPE} />}
        title={t('logMeal.photo.attached')}
        trailing={
          <IconButton
            icon={Trash}
            label={t('logMeal.photo.remove')}
            color="textSecondary"
            onPress={() => input.setPhoto(null)}
          />
        }
      />
    </ListSection>
  );
}
