import type { BillingPackage } from '@sitelog/core';
import Check from 'lucide-react-native/icons/check';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const OPTION_HEIGHT = 76;

/** Rounded down, so that the claim is never more than the truth. */
function getAnnualSavingPercent(annual?: BillingPackage, monthly?: BillingPackage): number {
  if (!annual || !monthly) return 0;
  return Math.floor((1 - annual.price / (12 * monthly.price)) * 100);
}

interface PackageOptionsProps {
  packages: BillingPackage[];
  selectedPeriod: BillingPackage['period'];
  onSelect(period: BillingPackage['period']): void;
}

export function PackageOptions({
  packages,
  selectedPeriod,
  onSelect,
}: PackageOptionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const annual = packages.find(({ period }) => period === 'annual');
  const monthly = packages.find(({ period }) => period === 'monthly');
  const percent = getAnnualSavingPercent(annual, monthly);

  function renderOption({ period, localizedPrice }: BillingPackage): ReactNode {
    const isSelected = period === selectedPeriod;
    const price = t(`paywall.${period}Price`, { price: localizedPrice });
    return (
      <Touchable
        role="radio"
        label={`${t(`paywall.${period}`)}, ${price}`}
        aria-checked={isSelected}
        onPress={() => onSelect(period)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon icon={Check} size={17} color="onStrong" />}
        </View>
        <View style={styles.texts}>
          <View style={styles.price}>
            <Text variant="bodyStrong">{t(`paywall.${period}`)}</Text>
            <Text color="secondaryText">{price}</Text>
          </View>
          {period === 'annual' && percent > 0 && (
            <Tag tone="success" icon={PiggyBank} label={t('paywall.saving', { percent })} />
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" style={styles.group}>
      {annual && renderOption(annual)}
      {monthly && renderOption(monthly)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.strong },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.placeholder,
    borderRadius: RADIUS.full,
  },
  selectedMark: { borderColor: colors.strong, backgroundColor: colors.strong },
  price: { flexShrink: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
}));
