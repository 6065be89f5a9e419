import { PROFILE_COLORS } from '@miska/core/profiles/profile';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/design-system/Avatar';
import { Row } from '@/design-system/Layout';
import { Touchable } from '@/design-system/Touchable';

import type { ProfileForm } from './use-profile-form';

const COLOR_NAMES = {
  '#3F7263': 'sage',
  '#B04A32': 'terracotta',
  '#356F96': 'blue',
  '#94600F': 'ochre',
  '#76589C': 'violet',
  '#A84770': 'raspberry',
  '#5C7329': 'olive',
  '#6B6459': 'grey',
} as const;

/** The selected swatch previews the avatar. */
export function ColorPicker({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'color' });
  const name = useWatch({ control, name: 'name' }).trim();

  return (
    <Row role="radiogroup" aria-label={t('profiles.color')} canWrap>
      {PROFILE_COLORS.map((color) => {
        const isSelected = color === field.value;
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`profiles.colors.${COLOR_NAMES[color]}`)}
            aria-checked={isSelected}
            onPress={() => field.onChange(color)}
            style={styles.swatch}
          >
            <Avatar name={isSelected ? name : ''} color={color} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two rows of four, because eight touch targets are wider than a phone.
  swatch: { width: '25%', alignItems: 'center', justifyContent: 'center' },
});
