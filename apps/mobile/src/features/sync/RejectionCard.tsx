import type { Rejection } from '@sitelog/core';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MoveRejectionSheet } from './MoveRejectionSheet';
import { useDiscardRejectionMutation, useRetryRejectionMutation } from './queries';

function useRejectionTitle({ subject, projectName, entries, reports, dates }: Rejection): string {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const [entry] = entries;
  const [date] = dates;
  if (subject === 'daySheet' && date) return t('sync.daySheet', { date: formatDate(date) });
  if (subject === 'entry' && entry) {
    return entry.title ?? formatDateTime(entry.recordedAt, entry.tzOffsetMin);
  }
  const name = subject === 'report' ? reports[0]?.title : projectName;
  return name ?? t(`sync.rejection.subjects.${subject}`);
}

/** A project is described by what it holds, and anything else by its project. */
function useRejectionSubtitle({ subject, projectName, entries, dates }: Rejection): string | null {
  const { t } = useTranslation();
  if (subject !== 'project') return projectName;
  const counts = [
    entries.length > 0 && t('common.entryCount', { count: entries.length }),
    dates.length > 0 && t('sync.daySheetCount', { count: dates.length }),
  ];
  return counts.filter(Boolean).join(' · ');
}

/** Explains one thing that could not sync, and offers its remedies. */
export function RejectionCard({ rejection }: { rejection: Rejection }): ReactNode {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'move' | 'discard' | null>(null);
  const retry = useRetryRejectionMutation();
  const discard = useDiscardRejectionMutation();
  const { id, reason, remedies } = rejection;
  const title = useRejectionTitle(rejection);
  const subtitle = useRejectionSubtitle(rejection);
  const isOverLimit = reason === 'project_limit_exceeded';
  const closeOverlay = (): void => setOverlay(null);

  return (
    <Card>
      <TagRow>
        <Tag tone="danger" icon={CircleAlert} label={t('sync.reasons.rejected')} />
      </TagRow>
      <View>
        <Text variant="heading">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <Text>{t(`sync.rejection.${reason}`)}</Text>
      {isOverLimit && (
        <Button
          label={t('sync.rejection.upgrade')}
          variant="strong"
          size="medium"
          onPress={() => router.navigate('/paywall?reason=projectLimit')}
        />
      )}
      {rejection.hasDraft && (
        <Button
          label={t('diary.draftAction')}
          variant="subtle"
          size="medium"
          onPress={() => router.navigate(`/projects/${id}/capture`)}
        />
      )}
      {remedies.includes('retry') && (
        <Button
          label={t('common.tryAgain')}
          variant="strong"
          size="medium"
          onPress={() => retry.mutate(id)}
        />
      )}
      {remedies.includes('move') && (
        <Button
          label={t('sync.rejection.move')}
          variant={isOverLimit ? 'subtle' : 'strong'}
          size="medium"
          onPress={() => setOverlay('move')}
        />
      )}
      {remedies.includes('discard') && (
        <Button
          label={t('sync.rejection.discard')}
          variant="subtle"
          size="medium"
          onPress={() => setOverlay('discard')}
        />
      )}

      {overlay === 'move' && <MoveRejectionSheet rejectionId={id} onClose={closeOverlay} />}
      {overlay === 'discard' && (
        <ConfirmDialog
          title={t('sync.rejection.discardTitle')}
          message={t('sync.rejection.discardMessage')}
          confirmLabel={t('sync.rejection.discard')}
          isDestructive
          isLoading={discard.isPending}
          onConfirm={() => discard.mutate(id, { onSettled: closeOverlay })}
          onCancel={closeOverlay}
        />
      )}
    </Card>
  );
}
