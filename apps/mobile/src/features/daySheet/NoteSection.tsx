import { MAX_DAY_NOTE_LENGTH } from '@sitelog/protocol';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { TextEditSheet } from '../../ui/TextEditSheet';
import {
  useKeepCurrentNoteMutation,
  useUpdateDaySheetMutation,
  useUpdateDayTextMutation,
  type DayPage,
} from './queries';
import { TextRow } from './TextRow';

export function ReplacedNoteNotice({ day, sheet, replacedNote }: DayPage): ReactNode {
  const { t } = useTranslation();
  const updateSheet = useUpdateDaySheetMutation(day);
  const keepCurrentNote = useKeepCurrentNoteMutation(day);
  if (replacedNote === null) return null;

  const note = [sheet.note, replacedNote].filter(Boolean).join('\n\n');
  const action = { label: t('daySheet.note.addBack'), onPress: () => updateSheet.mutate({ note }) };
  return (
    <>
      <Notice
        tone="warning"
        icon={Smartphone}
        title={t('daySheet.note.replaced')}
        message={replacedNote}
        action={note.length <= MAX_DAY_NOTE_LENGTH ? action : undefined}
      />
      <Button
        label={t('daySheet.note.keepCurrent')}
        variant="outline"
        size="medium"
        onPress={() => keepCurrentNote.mutate()}
      />
    </>
  );
}

export function NoteSection({ day, sheet, replacedNote }: DayPage): ReactNode {
  const { t } = useTranslation();
  const updateNote = useUpdateDayTextMutation(day, 'note');
  const [isEditing, setIsEditing] = useState(false);

  function closeSheet(): void {
    setIsEditing(false);
    updateNote.reset();
  }

  return (
    <>
      <ListGroup title={t('daySheet.note.title')}>
        <TextRow
          text={sheet.note}
          addLabel={t('daySheet.note.add')}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <TextEditSheet
          title={t(sheet.note === null ? 'daySheet.note.add' : 'daySheet.note.edit')}
          label={t('daySheet.note.label')}
          placeholder={t('daySheet.note.placeholder')}
          hint={replacedNote === null ? undefined : t('daySheet.note.replacedHint')}
          initialText={sheet.note ?? ''}
          maxLength={MAX_DAY_NOTE_LENGTH}
          isMultiline
          mutation={updateNote}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
