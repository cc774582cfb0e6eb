import type { DraftSummary } from '@sitelog/core';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../../ui/Notice';

/** Offers a log that was never saved, for example because the phone died. */
export function DraftNotice({ draft, title }: { draft: DraftSummary; title: string }): ReactNode {
  const { t } = useTranslation();
  const dateTime = useFormatters().formatDateTime(draft.recordedAt, draft.tzOffsetMin);
  return (
    <Notice
      tone="warning"
      icon={Mic}
      title={title}
      message={t('diary.draftMessage', { dateTime })}
      action={{
        label: t('diary.draftAction'),
        onPress: () => router.navigate(`/projects/${draft.projectId}/capture`),
      }}
    />
  );
}
