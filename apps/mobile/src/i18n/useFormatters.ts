import { addDays, formatLocalDate, formatTime, toLocalDate } from '@sitelog/core';
import { useTranslation } from 'react-i18next';

import { useServices } from '../shell/servicesContext';
import { useToday } from '../shell/useToday';
import { getFormatLocale } from './formatLocale';

const SHORT_DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const FULL_DATE = { ...SHORT_DATE, year: 'numeric' } as const;

interface Formatters {
  /** The interface language, with the phone's region when it speaks the same language. */
  locale: string;
  /** `10:42`, at the offset where it happened. */
  formatTime(timestamp: string, tzOffsetMin: number): string;
  /** `Mon 11 Jan`, with the year unless it is this one. */
  formatDate(localDate: string): string;
  /** `Mon 11 Jan 2027, 10:42`. Without an offset, it uses this phone's. */
  formatDateTime(timestamp: string, tzOffsetMin?: number): string;
  /** `Today` or `Yesterday`, and null for any other date. */
  getRelativeDay(localDate: string): string | null;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** `6 MB`. */
  formatSize(sizeBytes: number): string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { clock, deviceLocales } = useServices();
  const locale = getFormatLocale(i18n.language, deviceLocales);
  const today = useToday();

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return value.toLocaleString(locale, { maximumFractionDigits });
  }

  return {
    locale,
    formatNumber,
    formatTime: (timestamp, tzOffsetMin) => formatTime(timestamp, tzOffsetMin, locale),
    formatDate(localDate) {
      const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
      return formatLocalDate(localDate, locale, isThisYear ? SHORT_DATE : FULL_DATE);
    },
    formatDateTime: (timestamp, tzOffsetMin = clock.getTzOffsetMin(Date.parse(timestamp))) =>
      t('common.dateAndTime', {
        date: formatLocalDate(toLocalDate(timestamp, tzOffsetMin), locale, FULL_DATE),
        time: formatTime(timestamp, tzOffsetMin, locale),
      }),
    getRelativeDay(localDate) {
      if (localDate === today) return t('common.today');
      return localDate === addDays(today, -1) ? t('common.yesterday') : null;
    },
    formatSize(sizeBytes) {
      const megabytes = sizeBytes === 0 ? 0 : Math.max(0.1, sizeBytes / 1e6);
      return megabytes >= 1000
        ? t('common.gigabytes', { size: formatNumber(megabytes / 1000, 1) })
        : t('common.megabytes', { size: formatNumber(megabytes, megabytes < 10 ? 1 : 0) });
    },
  };
}
