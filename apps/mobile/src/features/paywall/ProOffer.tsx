import type { BillingPackage } from '@sitelog/core';
import { FREE_PROJECT_LIMIT } from '@sitelog/protocol';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { DrawnCover } from '../../ui/illustrations/DrawnCover';
import { ListRow } from '../../ui/ListRow';
import { BottomBar, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { LegalLinks } from '../settings/LegalLinks';
import { BillingNotice } from './BillingNotice';
import { OPTION_HEIGHT, PackageOptions } from './PackageOptions';
import { useBillingMutation, usePackagesQuery } from './queries';

function Benefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon={InfinityIcon}
        title={t('paywall.unlimited')}
        subtitle={t('paywall.unlimitedDetail')}
        isStrong
      />
      <ListRow
        icon={Zap}
        title={t('paywall.priority')}
        subtitle={t('paywall.priorityDetail')}
        isStrong
      />
    </ListGroup>
  );
}

export function ProOffer({ isAtLimit }: { isAtLimit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data: packages = [], isFetching, refetch } = usePackagesQuery();
  const billing = useBillingMutation();
  const isCompact = useIsCompactHeight();
  const [period, setPeriod] = useState<BillingPackage['period']>('annual');
  const selected = packages.find((candidate) => candidate.period === period) ?? packages[0];
  const isUnavailable = !selected && !isFetching;
  const isRestoring = billing.isPending && billing.variables === 'restore';
  const isPurchasing = billing.isPending && !isRestoring;

  return (
    <>
      <ScreenHeader exit="close">
        <Button
          label={t('paywall.restore')}
          variant="plain"
          size="medium"
          isLoading={isRestoring}
          isDisabled={isPurchasing}
          onPress={() => billing.mutate('restore')}
        />
      </ScreenHeader>
      <ScreenBody>
        {!isCompact && (
          <View style={styles.cover}>
            <DrawnCover variant={0} />
          </View>
        )}
        <ScreenTitle
          title={t('paywall.title')}
          subtitle={
            isAtLimit
              ? t('paywall.limitSubtitle', { limit: FREE_PROJECT_LIMIT })
              : t('paywall.subtitle')
          }
        />
        {!isCompact && <Benefits />}
        {!selected && isFetching && (
          <SkeletonGroup>
            <Skeleton height={OPTION_HEIGHT} radius={RADIUS.card} />
            <Skeleton height={OPTION_HEIGHT} radius={RADIUS.card} />
          </SkeletonGroup>
        )}
        {isUnavailable && <BillingNotice problem="unavailable" />}
        {selected && (
          <>
            <PackageOptions
              packages={packages}
              selectedPeriod={selected.period}
              onSelect={setPeriod}
            />
            <Text variant="caption" isCentered>
              {t(`paywall.${selected.period}Terms`, { price: selected.localizedPrice })}
            </Text>
          </>
        )}
        {/* Where little fits, the price comes first, so that it is in view with Subscribe. */}
        {isCompact && <Benefits />}
        <LegalLinks />
      </ScreenBody>
      <BottomBar>
        {billing.data && <BillingNotice problem={billing.data} />}
        {isUnavailable ? (
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        ) : (
          <Button
            label={t('paywall.subscribe')}
            isDisabled={!selected || isRestoring}
            isLoading={isPurchasing}
            onPress={() => selected && billing.mutate(selected)}
          />
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 360 / 112, borderRadius: RADIUS.card, overflow: 'hidden' },
});
