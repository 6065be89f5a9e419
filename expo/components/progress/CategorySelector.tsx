import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconOption } from '@/design-system/IconOption';
import { Row } from '@/design-system/Layout';

import { CATEGORIES, type Category, CATEGORY_APPEARANCE } from './categories';

const MIN_SINGLE_ROW_WIDTH = 320;

interface CategorySelectorProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategorySelector({ value, onChange }: CategorySelectorProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '33%' : '16%';

  return (
    <Row role="radiogroup" aria-label={t('progress.category')} canWrap>
      {CATEGORIES.map((category) => (
        <IconOption
          key={category}
          icon={CATEGORY_APPEARANCE[category].icon}
          label={t(`progress.names.${category}`)}
          labelVariant="micro"
          isSelected={category === value}
          minWidth={minWidth}
          onPress={() => onChange(category)}
        />
      ))}
    </Row>
  );
}
