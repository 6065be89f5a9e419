import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';
import type { PlanOffer } from '@/services/billing/billing';

interface OfferOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function OfferOption({ offer, isSelected, isDisabled, onPress }: OfferOptionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const name = t(`paywall.offers.${offer.period}.name`);
  const priceText = t(`paywall.offers.${offer.period}.price`, { price: offer.price });
  const surface = isSelected
    ? { backgroundColor: colors.actionSurface, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.outline };

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${priceText}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, surface]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color="action" size="large" />
      <Row flex={1} gap="xs" justify="space-between" canWrap>
        <Text variant="subheading">{name}</Text>
        <Text variant="detail">{priceText}</Text>
      </Row>
    </Touchable>
  );
}

interface OfferListProps {
  offers: readonly PlanOffer[];
  selectedOffer: PlanOffer;
  isDisabled: boolean;
  onSelect: (offerId: string) => void;
}

export function OfferList({
  offers,
  selectedOffer,
  isDisabled,
  onSelect,
}: OfferListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Column gap="sm" role="radiogroup" aria-label={t('paywall.billingPeriod')}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.id}
            offer={offer}
            isSelected={offer.id === selectedOffer.id}
            isDisabled={isDisabled}
            onPress={() => onSelect(offer.id)}
          />
        ))}
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`paywall.offers.${selectedOffer.period}.terms`, { price: selectedOffer.price })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
  },
});
