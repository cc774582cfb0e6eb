import type { WaitingList } from '@sitelog/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import {
  useRejectionsQuery,
  useSyncProblem,
  useSyncRowsMutation,
  useWaitingListQuery,
} from './queries';
import { RejectionCard } from './RejectionCard';
import { WaitingChangesGroup } from './WaitingChangesGroup';
import { WaitingEntryRow } from './WaitingEntryRow';

function WaitingGroups({ waiting }: { waiting: WaitingList }): ReactNode {
  const { t } = useTranslation();
  const { entries, entryCount } = waiting;
  const hiddenCount = entryCount - entries.length;
  return (
    <>
      {waiting.isOverStorageLimit && (
        <Notice
          tone="danger"
          icon={HardDrive}
          title={t('sync.storageLimitTitle')}
          message={t('sync.storageLimitMessage')}
        />
      )}
      {entryCount > 0 && (
        <ListGroup
          title={t('sync.waiting', { count: entryCount })}
          footer={hiddenCount > 0 ? t('sync.moreEntries', { count: hiddenCount }) : undefined}
        >
          {entries.map((entry) => (
            <WaitingEntryRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
      {waiting.changeCount > 0 && <WaitingChangesGroup waiting={waiting} />}
    </>
  );
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const problem = useSyncProblem();
  const waiting = useWaitingListQuery().data;
  const rejections = useRejectionsQuery().data;
  const syncRows = useSyncRowsMutation();
  if (!waiting || !rejections) return <LoadingScreen cardHeights={[96, 96]} />;

  const isDone = waiting.entryCount + waiting.changeCount + rejections.length === 0;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <ScreenTitle title={t('sync.title')} subtitle={isDone ? undefined : t('sync.subtitle')} />
        {problem && (
          <Notice
            tone="warning"
            icon={CloudOff}
            title={t(`sync.${problem}Title`)}
            message={t(`sync.${problem}Message`)}
          />
        )}
        {rejections.map((rejection) => (
          <RejectionCard key={rejection.id} rejection={rejection} />
        ))}
        <WaitingGroups waiting={waiting} />
        {isDone && (
          <EmptyState
            icon={ShieldCheck}
            title={t('sync.doneTitle')}
            message={t('sync.doneMessage')}
          />
        )}
      </ScreenBody>
      <BottomBar>
        <Button
          label={t('sync.syncNow')}
          icon={RefreshCw}
          isLoading={syncRows.isPending}
          onPress={() => syncRows.mutate()}
        />
      </BottomBar>
    </Screen>
  );
}
