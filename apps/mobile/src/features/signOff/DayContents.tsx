import { hasDaySheetContent, type DaySheetView, type SignOffPreview } from '@sitelog/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Mic from 'lucide-react-native/icons/mic';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/Card';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useDayFormatters } from '../daySheet/useDayFormatters';
import { getWeatherIcon } from '../daySheet/weatherIcons';

interface DayContentsProps {
  sheet: DaySheetView;
  preview: SignOffPreview;
}

/** One line of the summary. It is left out when all of its `parts` are. */
function ContentLine(props: { icon: IconComponent; parts: (string | false | null)[] }): ReactNode {
  const label = props.parts.filter(Boolean).join(' · ');
  if (!label) return null;
  return (
    <View style={styles.line}>
      <Icon icon={props.icon} size={18} />
      <Text variant="secondary" color="text" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function DayContents({ sheet, preview }: DayContentsProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeather } = useDayFormatters();
  const { entryCount, photoCount } = preview;
  const [crewCount, equipmentCount] = [sheet.crews.length, sheet.equipment.length];

  return (
    <ListGroup title={t('signOff.contents.title')} footer={t('signOff.contents.footer')}>
      <View style={styles.lines}>
        <ContentLine
          icon={Mic}
          parts={[
            entryCount > 0
              ? t('common.entryCount', { count: entryCount })
              : t('signOff.contents.noEntries'),
            photoCount > 0 && t('common.photoCount', { count: photoCount }),
          ]}
        />
        <ContentLine icon={getWeatherIcon(sheet.weather)} parts={[formatWeather(sheet)]} />
        <ContentLine
          icon={CalendarOff}
          parts={[sheet.isNoWorkDay && t('daySheet.noWork.summary'), sheet.noWorkReason]}
        />
        {crewCount > 0 && (
          <ContentLine
            icon={HardHat}
            parts={[
              t('signOff.contents.crewCount', { count: crewCount }),
              t('daySheet.crews.onSite', { count: sheet.totals.peopleCount }),
            ]}
          />
        )}
        <ContentLine
          icon={Truck}
          parts={[
            equipmentCount > 0 && t('signOff.contents.equipmentCount', { count: equipmentCount }),
          ]}
        />
        <ContentLine icon={StickyNote} parts={[sheet.note && t('signOff.contents.note')]} />
        <ContentLine
          icon={ClipboardList}
          parts={[!hasDaySheetContent(sheet) && t('signOff.contents.emptySheet')]}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
