import { FREE_PROJECT_LIMIT, type Plan } from '@sitelog/protocol';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../shell/servicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useProjectsQuery } from '../projects/queries';

function ManageSubscriptionButton(): ReactNode {
  const { t } = useTranslation();
  const { openSubscriptionSettings, reportError } = useServices();
  return (
    <Button
      label={t('settings.plan.manage')}
      variant="subtle"
      size="medium"
      onPress={() => void openSubscriptionSettings().catch(reportError)}
    />
  );
}

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const projectCount = useProjectsQuery().data?.length ?? 0;
  const isPro = plan === 'pro';

  return (
    <Card>
      <View style={styles.row}>
        <View style={[styles.badge, isPro && styles.proBadge]}>
          <Icon icon={isPro ? BadgeCheck : HardHat} size={24} color={isPro ? 'onAccent' : 'text'} />
        </View>
        <View style={styles.texts}>
          <Text variant="heading">{t(`settings.plan.${plan}`)}</Text>
          <Text variant="secondary">
            {isPro
              ? t('settings.plan.proDetail')
              : t('settings.plan.freeUsage', { used: projectCount, limit: FREE_PROJECT_LIMIT })}
          </Text>
        </View>
      </View>
      {isPro ? (
        <ManageSubscriptionButton />
      ) : (
        <Button
          label={t('settings.plan.upgrade')}
          size="medium"
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: colors.fill },
  proBadge: { backgroundColor: colors.accent },
  texts: { flex: 1 },
}));
