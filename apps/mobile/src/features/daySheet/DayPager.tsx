import { addDays } from '@sitelog/core';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../shell/servicesContext';
import { useToday } from '../../shell/useToday';
import { IconButton } from '../../ui/IconButton';
import { createStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

/** Changes the route's date in place, so that Back returns to the diary in one step. */
export function DayPager({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const today = useToday();

  function showDate(nextDate: string): void {
    setIsPicking(false);
    router.setParams({ date: nextDate });
  }

  return (
    <View style={styles.pager}>
      <IconButton
        label={t('daySheet.previousDay')}
        icon={ArrowLeft}
        onPress={() => showDate(addDays(date, -1))}
      />
      <IconButton
        label={t('daySheet.chooseDay')}
        icon={Calendar}
        onPress={() => setIsPicking(true)}
      />
      <IconButton
        label={t('daySheet.nextDay')}
        icon={ArrowRight}
        isDisabled={date >= today}
        onPress={() => showDate(addDays(date, 1))}
      />
      {isPicking && (
        <DatePicker
          title={t('daySheet.chooseDay')}
          value={date}
          maximumDate={date > today ? date : today}
          onSelect={showDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pager: { flexDirection: 'row', borderRadius: RADIUS.full, backgroundColor: colors.surface },
}));
