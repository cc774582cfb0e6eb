import type { LanguagePair } from '@sitelog/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { LanguagePairRows } from '../languages/LanguagePairRows';
import type { EntryOverlayProps } from './EntrySheets';
import { useRetryTranscriptionMutation } from './queries';

/** Confirms a new transcription, and lets the user correct its languages first. */
export function RetrySheet({ entry, onClose }: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  const retry = useRetryTranscriptionMutation();
  const [languages, setLanguages] = useState<LanguagePair>({
    spokenLang: entry.spokenLang,
    transcriptLang: entry.transcriptLang,
  });
  // An edit that arrives from another phone while this is open is not one that the user has seen.
  const [confirmedEditIds] = useState(entry.transcript?.editIds ?? []);
  const isEdited = confirmedEditIds.length > 0;

  const footer = (
    <>
      <Button
        label={t(isEdited ? 'entry.retry.confirm' : 'entry.retry.submit')}
        variant={isEdited ? 'danger' : 'accent'}
        isLoading={retry.isPending}
        onPress={() =>
          retry.mutate(
            { entryId: entry.id, ...languages, confirmedEditIds },
            { onSuccess: onClose },
          )
        }
      />
      {isEdited && <Button label={t('entry.retry.decline')} variant="outline" onPress={onClose} />}
    </>
  );

  return (
    <Sheet title={t('entry.retry.again')} footer={footer} onClose={onClose}>
      <Text color="secondaryText">{t('entry.retry.message')}</Text>
      <ListGroup>
        <LanguagePairRows
          value={languages}
          onChange={(changes) => setLanguages({ ...languages, ...changes })}
        />
      </ListGroup>
      {isEdited && (
        <Notice
          tone="warning"
          icon={Pencil}
          title={t('entry.retry.confirmTitle')}
          message={t('entry.retry.confirmMessage')}
        />
      )}
      <SaveErrorNotice error={retry.error} />
    </Sheet>
  );
}
