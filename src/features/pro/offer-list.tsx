import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Tappable } from '@/components/ui/tappable';
import { Txt } from '@/components/ui/txt';
import { RADII, SPACING, useColors } from '@/constants/theme';
import type { ProductType } from '@/features/entitlement/entitlement';
import type { Offer } from '@/features/entitlement/storefront';

interface Props {
  offers: readonly Offer[];
  chosen: ProductType | undefined;
  onChoose: (productType: ProductType) => void;
}

export function OfferList({ offers, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('pro.plans')} style={styles.list}>
      {offers.map(({ productType, price }) => {
        const isChosen = productType === chosen;
        return (
          <Tappable
            key={productType}
            role="radio"
            aria-checked={isChosen}
            testID={`offer-${productType}`}
            onPress={() => onChoose(productType)}
            style={[
              styles.offer,
              isChosen
                ? { borderColor: colors.accent, backgroundColor: colors.chosen }
                : { borderColor: colors.hairline },
            ]}
          >
            <Row
              icon={isChosen ? CircleCheck : Circle}
              iconColor={isChosen ? colors.text : undefined}
              label={t(`pro.offers.${productType}.name`)}
              note={t(`pro.offers.${productType}.note`)}
              reading={<Txt variant="heading">{price}</Txt>}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  offer: {
    borderWidth: 2,
    borderRadius: RADII.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
