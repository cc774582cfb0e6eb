import { weatherSchema, type Weather } from '@sitelog/protocol';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../shell/servicesContext';
import { ListGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompactWidth } from '../../ui/useIsCompactWidth';
import { useUpdateDaySheetMutation, type DayPage } from './queries';
import { TemperatureSheet } from './TemperatureSheet';
import { useDayFormatters } from './useDayFormatters';
import { getWeatherIcon } from './weatherIcons';

interface WeatherOptionProps {
  weather: Weather;
  isSelected: boolean;
  onPress(): void;
}

function WeatherOption({ weather, isSelected, onPress }: WeatherOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  const label = t(`daySheet.weather.${weather}`);
  const color = isSelected ? 'onStrong' : 'text';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isCompact && styles.compactOption, isSelected && styles.selected]}
    >
      <Icon icon={getWeatherIcon(weather)} size={24} color={color} />
      <Text variant="tag" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function WeatherSection({ day, sheet }: Pick<DayPage, 'day' | 'sheet'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const { formatTemperature } = useDayFormatters();
  const updateSheet = useUpdateDaySheetMutation(day);
  const [isEditing, setIsEditing] = useState(false);
  const { temperatureC } = sheet;

  function toggleWeather(weather: Weather): void {
    playHaptic('selection');
    updateSheet.mutate({ weather: weather === sheet.weather ? null : weather });
  }

  return (
    <>
      <ListGroup title={t('daySheet.weather.title')}>
        <View role="radiogroup" aria-label={t('daySheet.weather.title')} style={styles.options}>
          {weatherSchema.options.map((weather) => (
            <WeatherOption
              key={weather}
              weather={weather}
              isSelected={weather === sheet.weather}
              onPress={() => toggleWeather(weather)}
            />
          ))}
        </View>
        <ListRow
          icon={Thermometer}
          title={t('daySheet.temperature.title')}
          value={temperatureC === null ? t('daySheet.add') : formatTemperature(temperatureC)}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <TemperatureSheet
          day={day}
          temperatureC={temperatureC}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET_SIZE + SPACING.xs,
    minHeight: 64,
    padding: SPACING.xs,
    borderRadius: RADIUS.image,
  },
  compactOption: { minWidth: '33%', paddingVertical: SPACING.sm },
  selected: { backgroundColor: colors.strong },
}));
