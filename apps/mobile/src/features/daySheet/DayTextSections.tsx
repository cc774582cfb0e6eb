import { MAX_DAY_NOTE_LENGTH, MAX_LINE_LENGTH } from '@sitelog/protocol';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../shell/useToday';
import { ListGroup } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { TextEditSheet } from '../../ui/TextEditSheet';
import { useUpdateDaySheetMutation, useUpdateDayTextMutation, type DayPage } from './queries';

type SectionProps = Pick<DayPage, 'day' | 'sheet'>;

interface TextRowProps {
  text: string | null;
  addLabel: string;
  onPress(): void;
}

function TextRow({ text, addLabel, onPress }: TextRowProps): ReactNode {
  return text === null ? (
    <ListRow icon={Plus} title={addLabel} isStrong accessory="none" onPress={onPress} />
  ) : (
    <ListRow title={text} onPress={onPress} />
  );
}

export function NoWorkSection({ day, sheet }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const isToday = day.date === useToday();
  const updateSheet = useUpdateDaySheetMutation(day);
  const updateReason = useUpdateDayTextMutation(day, 'noWorkReason');
  const [isEditing, setIsEditing] = useState(false);
  const title = t(isToday ? 'daySheet.noWork.today' : 'daySheet.noWork.otherDay');

  function closeSheet(): void {
    setIsEditing(false);
    updateReason.reset();
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={CalendarOff}
          title={title}
          isOn={sheet.isNoWorkDay}
          onChange={(isNoWorkDay) => updateSheet.mutate({ isNoWorkDay })}
        />
        {sheet.isNoWorkDay && (
          <TextRow
            text={sheet.noWorkReason}
            addLabel={t('daySheet.noWork.addReason')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </ListGroup>
      {isEditing && (
        <TextEditSheet
          title={title}
          label={t('daySheet.noWork.reason')}
          placeholder={t('daySheet.noWork.reasonPlaceholder')}
          initialText={sheet.noWorkReason ?? ''}
          maxLength={MAX_LINE_LENGTH}
          mutation={updateReason}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function NoteSection({ day, sheet }: SectionProps): ReactNode {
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
