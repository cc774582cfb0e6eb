import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import type { DatePickerProps } from '../services';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useColors } from '../ui/theme';

/** The pickers work with instants in the phone's time zone. */
function getDateRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59:59`) : undefined,
  };
}

function formatDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** The library's component would reset its dialog whenever a callback prop changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => props.onSelect(formatDate(date)));
  const cancel = useEffectEvent(() => props.onCancel());
  const getInitialDates = useEffectEvent(() => ({
    value: parseISO(props.value),
    ...getDateRange(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode: 'date',
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** iOS has a calendar but no dialog, and turning a month's page also changes its date. */
function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { locale } = useFormatters();
  const [date, setDate] = useState(() => parseISO(props.value));
  const selectDate = (): void => props.onSelect(formatDate(date));

  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={t('device.useDate')} onPress={selectDate} />}
    >
      <DateTimePicker
        {...getDateRange(props)}
        value={date}
        mode="date"
        display="inline"
        locale={locale}
        accentColor={colors.info}
        style={styles.calendar}
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
