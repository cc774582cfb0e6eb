import {
  convertFromCelsius,
  formatDateHeading,
  getTemperatureUnit,
  getToday,
  type TemperatureUnit,
} from '@sitelog/core';
import type { DaySheet } from '@sitelog/protocol';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';

const LONG_DATE = { weekday: 'long', day: 'numeric', month: 'long' } as const;

interface DayFormatters {
  temperatureUnit: TemperatureUnit;
  /** `Monday 11 January`, with the year unless it is this one. */
  formatLongDate(localDate: string): string;
  /** `7.5`, and an empty string for null. */
  formatHours(hours: number | null): string;
  /** `6 °C`, in the unit of the phone's region. */
  formatTemperature(temperatureC: number): string;
  /** `Rain, 6 °C`, or as much of it as is known. */
  formatWeather(sheet: Pick<DaySheet, 'weather' | 'temperatureC'>): string | null;
}

export function useDayFormatters(): DayFormatters {
  const { t } = useTranslation();
  const { clock, deviceLocales } = useServices();
  const { locale, formatNumber } = useFormatters();
  const temperatureUnit = getTemperatureUnit(deviceLocales[0]);

  function formatTemperature(temperatureC: number): string {
    const degrees = formatNumber(convertFromCelsius(temperatureC, temperatureUnit), 1);
    return t(`daySheet.temperature.${temperatureUnit}`, { degrees });
  }

  return {
    temperatureUnit,
    formatTemperature,
    formatHours: (hours) => (hours === null ? '' : formatNumber(hours, 2)),
    formatLongDate(localDate) {
      const isThisYear = localDate.slice(0, 4) === getToday(clock).slice(0, 4);
      const options = isThisYear ? LONG_DATE : { ...LONG_DATE, year: 'numeric' as const };
      return formatDateHeading(localDate, locale, options);
    },
    formatWeather(sheet) {
      const weather = sheet.weather && t(`daySheet.weather.${sheet.weather}`);
      if (sheet.temperatureC === null) return weather;
      const temperature = formatTemperature(sheet.temperatureC);
      return weather
        ? t('daySheet.weather.withTemperature', { weather, temperature })
        : temperature;
    },
  };
}
