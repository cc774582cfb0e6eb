import type { Day } from '@sitelog/core';
import { MAX_LINE_LENGTH } from '@sitelog/protocol';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../shell/useToday';
import { ListGroup } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { TextEditSheet } from '../../ui/TextEditSheet';
import {
  useRemoveResourcesMutation,
  useUpdateDaySheetMutation,
  useUpdateDayTextMutation,
  type DayPage,
} from './queries';
import { TextRow } from './TextRow';

/** Crews that stood idle on a day without work are evidence for a delay claim, so they stay. */
export function IdleResourcesNotice({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const removeResources = useRemoveResourcesMutation(day);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  return (
    <>
      <Notice
        tone="info"
        icon={HardHat}
        title={t('daySheet.noWork.idleTitle')}
        message={t('daySheet.noWork.idleMessage')}
        action={{ label: t('daySheet.noWork.removeAll'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('daySheet.noWork.removeAllTitle')}
          message={t('daySheet.noWork.removeAllMessage')}
          confirmLabel={t('daySheet.remove')}
          isDestructive
          isLoading={removeResources.isPending}
          onConfirm={() => removeResources.mutate(undefined, { onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

export function NoWorkSection({ day, sheet }: Pick<DayPage, 'day' | 'sheet'>): ReactNode {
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
