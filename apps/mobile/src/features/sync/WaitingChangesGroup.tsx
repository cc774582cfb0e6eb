import type { WaitingList } from '@sitelog/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** Lists what is waiting to sync, apart from entries. */
export function WaitingChangesGroup({ waiting }: { waiting: WaitingList }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { days, hasCompanyChange, otherChangeCount } = waiting;
  return (
    <ListGroup title={t('sync.changesTitle')}>
      {days.map(({ projectId, projectName, date }) => (
        <ListRow
          key={`${projectId}/${date}`}
          title={t('sync.daySheet', { date: formatDate(date) })}
          subtitle={projectName ?? undefined}
          isStrong
          onPress={() => router.navigate(`/projects/${projectId}/days/${date}`)}
        />
      ))}
      {hasCompanyChange && <ListRow title={t('sync.rejection.subjects.companyProfile')} isStrong />}
      {otherChangeCount > 0 && (
        <ListRow
          title={t('sync.otherChanges', { count: otherChangeCount })}
          subtitle={t('sync.otherChangesDetail')}
          isStrong
        />
      )}
    </ListGroup>
  );
}
