import type { EntryView } from '@sitelog/core';
import { MAX_LINE_LENGTH, MAX_TRANSCRIPT_LENGTH } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { TextEditSheet } from '../../ui/TextEditSheet';
import { getTranscriptText } from './getTranscriptText';
import {
  useDeleteEntryMutation,
  useEditTranscriptMutation,
  useUpdateTitleMutation,
} from './queries';

export interface EntryOverlayProps {
  entry: EntryView;
  onClose(): void;
}

export function TitleSheet({ entry, onClose }: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextEditSheet
      title={t(entry.title === null ? 'entry.addTitle' : 'entry.editTitle')}
      label={t('entry.title')}
      placeholder={t('entry.titlePlaceholder')}
      initialText={entry.title ?? ''}
      maxLength={MAX_LINE_LENGTH}
      mutation={useUpdateTitleMutation(entry.id)}
      onClose={onClose}
    />
  );
}

export function TranscriptSheet({ entry, onClose }: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextEditSheet
      title={t('entry.transcript.edit')}
      label={t('entry.transcript.title')}
      hint={t('entry.transcript.editHint')}
      initialText={entry.transcript ? getTranscriptText(entry.transcript) : ''}
      maxLength={MAX_TRANSCRIPT_LENGTH}
      isMultiline
      mutation={useEditTranscriptMutation(entry.id)}
      onClose={onClose}
    />
  );
}

export function DeleteEntryDialog({ entry, onClose }: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  const deleteEntry = useDeleteEntryMutation();
  return (
    <ConfirmDialog
      title={t('entry.deleteTitle')}
      message={t('entry.deleteMessage')}
      confirmLabel={t('entry.deleteEntry')}
      isDestructive
      isLoading={deleteEntry.isPending}
      onConfirm={() => deleteEntry.mutate(entry.id, { onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
