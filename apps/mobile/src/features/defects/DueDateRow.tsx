import { getToday } from '@sitelog/core';
import type { Entry } from '@sitelog/protocol';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useUpdateDetailsMutation } from '../details/queries';

export function DueDateRow({ defect: { id, defectDueDate } }: { defect: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker, clock } = useServices();
  const updateDetails = useUpdateDetailsMutation(id);
  const [isPicking, setIsPicking] = useState(false);

  function saveDueDate(localDate: string | null): void {
    setIsPicking(false);
    updateDetails.mutate({ defectDueDate: localDate });
  }

  return (
    <>
      {defectDueDate === null ? (
        <ListRow
          icon={Calendar}
          title={t('defects.dueDate.add')}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <View style={styles.row}>
          <View style={styles.date}>
            <ListRow
              icon={Calendar}
              title={formatDate(defectDueDate)}
              subtitle={t('defects.dueDate.title')}
              isStrong
              accessory="none"
              onPress={() => setIsPicking(true)}
            />
          </View>
          <IconButton
            label={t('defects.dueDate.clear')}
            icon={X}
            fill={null}
            onPress={() => saveDueDate(null)}
          />
        </View>
      )}
      {isPicking && (
        <DatePicker
          title={t('defects.dueDate.title')}
          value={defectDueDate ?? getToday(clock)}
          onSelect={saveDueDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 2 },
  date: { flex: 1 },
});
