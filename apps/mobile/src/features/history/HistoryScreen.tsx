import type { EntryHistory } from '@sitelog/core';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { ListGroup } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { useEntryTitle } from '../entry/useEntryTitle';
import { HistoryTimeline } from './HistoryTimeline';
import { OriginalFileRow } from './OriginalFileRow';
import { useEntryHistoryQuery } from './queries';

function EntryHistoryView({ history }: { history: EntryHistory }): ReactNode {
  const { t } = useTranslation();
  const { entry, clockLead, originalFiles } = history;
  const entryTitle = useEntryTitle(entry);
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <ScreenTitle title={t('history.title')} subtitle={entryTitle} />
        {clockLead && (
          <Notice
            tone="warning"
            icon={Clock}
            title={t('history.clock.title')}
            message={t(`history.clock.${clockLead.unit}`, { count: clockLead.count })}
          />
        )}
        <HistoryTimeline history={history} />
        {originalFiles.length > 0 && (
          <ListGroup title={t('history.files.title')} footer={t('history.files.footer')}>
            {originalFiles.map((file) => (
              <OriginalFileRow key={file.id} file={file} tzOffsetMin={entry.tzOffsetMin} />
            ))}
          </ListGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const history = useEntryHistoryQuery(entryId).data;
  if (history === undefined) return <LoadingScreen cardHeights={[300, 200]} />;
  if (history === null) return <NotFoundScreen />;
  return <EntryHistoryView history={history} />;
}
