import type { SupportRequest } from '@sitelog/protocol';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { ListGroup } from '../../ui/Card';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useSupportRequestsQuery } from './queries';

function RequestRow({ request }: { request: SupportRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  // The server sets the priority, so a request that has one has arrived.
  const { priority, message, createdAt } = request;
  return (
    <View style={styles.row}>
      <Text numberOfLines={3}>{message}</Text>
      <TagRow>
        {priority === null ? (
          <Tag tone="neutral" icon={Clock} label={t('settings.support.queued')} />
        ) : (
          <Tag
            tone="success"
            icon={Check}
            label={t(priority ? 'settings.support.sentPriority' : 'settings.support.sent')}
          />
        )}
        <Text variant="caption">{formatDateTime(createdAt)}</Text>
      </TagRow>
    </View>
  );
}

export function SupportHistory(): ReactNode {
  const { t } = useTranslation();
  const requests = useSupportRequestsQuery().data ?? [];
  if (requests.length === 0) return null;
  return (
    <ListGroup title={t('settings.support.history')}>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, padding: SPACING.lg } });
