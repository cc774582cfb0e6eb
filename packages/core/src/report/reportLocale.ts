import { findLanguage } from '@sitelog/protocol';

import { convertFromCelsius, getTemperatureUnit } from '../daySheet/temperature';
import type { PageLayout } from '../ports';
import { formatLocalDate } from '../time/localTime';
import { REPORT_LABELS, type ReportLanguage } from './labels';
import type { PluralForms, ReportLabels } from './labels/reportLabels';

const LETTER_REGIONS = 'US CA MX BZ CL CO CR DO GT NI PA PH PR SV VE'.split(' ');
const MARGINS_PT = { top: 46, right: 44, bottom: 58, left: 44 };
const A4_LAYOUT: PageLayout = { widthPt: 595, heightPt: 842, marginsPt: MARGINS_PT };
const LETTER_LAYOUT: PageLayout = { widthPt: 612, heightPt: 792, marginsPt: MARGINS_PT };

export const LONG_DATE_FORMAT = { day: 'numeric', month: 'long', year: 'numeric' } as const;

export const SHORT_DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** The words, number and date formats and paper of one report. */
export interface ReportLocale {
  tag: string;
  labels: ReportLabels;
  layout: PageLayout;
  formatCount(count: number): string;
  /** Returns `7.5 h`. */
  formatHours(hours: number): string;
  /** Returns `45 min`, `2 h` or `1 h 30 min`. */
  formatDelay(delayMin: number): string;
  formatTemperature(temperatureC: number): string;
  /** Returns the form for `count`, with `{count}` replaced. */
  selectPlural(forms: PluralForms, count: number): string;
}

function findRegion(localeTag: string): string | undefined {
  return /-([A-Z]{2})\b/.exec(localeTag)?.[1];
}

export function createReportLocale(
  language: ReportLanguage,
  deviceLocales: string[],
): ReportLocale {
  const labels = REPORT_LABELS[language];
  const [deviceLocale = ''] = deviceLocales;
  const region = findRegion(deviceLocale);
  const regionalTag =
    region && findLanguage(deviceLocale) === language
      ? `${language}-${region}`
      : labels.defaultLocale;
  // Arabic regions can default to the Hijri calendar, and to digits unlike those of the coordinates.
  const tag = language === 'ar' ? `${regionalTag}-u-ca-gregory-nu-latn` : regionalTag;
  const pluralRules = new Intl.PluralRules(language);
  const numberFormat = new Intl.NumberFormat(tag, { maximumFractionDigits: 2 });
  const temperatureUnit = getTemperatureUnit(deviceLocale);
  const formatHours = (hours: number): string => labels.hours(numberFormat.format(hours));

  return {
    tag,
    labels,
    layout: region && LETTER_REGIONS.includes(region) ? LETTER_LAYOUT : A4_LAYOUT,
    formatCount: (count) => numberFormat.format(count),
    formatHours,
    formatDelay(delayMin) {
      const [hours, minutes] = [Math.floor(delayMin / 60), delayMin % 60];
      const parts = [
        hours > 0 && formatHours(hours),
        minutes > 0 && labels.minutes(numberFormat.format(minutes)),
      ];
      return parts.filter(Boolean).join(' ');
    },
    formatTemperature(temperatureC) {
      const degrees = numberFormat.format(convertFromCelsius(temperatureC, temperatureUnit));
      return `${degrees}\u00a0${temperatureUnit === 'celsius' ? '°C' : '°F'}`;
    },
    selectPlural: (forms, count) =>
      (forms[pluralRules.select(count)] ?? forms.other).replace(
        '{count}',
        numberFormat.format(count),
      ),
  };
}

/** Returns `5 – 11 January 2027`. Hermes has no `Intl.DateTimeFormat.formatRange`. */
export function formatDateRange({ fromDate, toDate }: DateRange, locale: string): string {
  const end = formatLocalDate(toDate, locale, LONG_DATE_FORMAT);
  if (fromDate === toDate) return end;

  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  const isSameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  // German and other languages write the day as an ordinal, with a full stop.
  const leadingDay = /^\d{1,2}(\.?)\s/.exec(end);
  if (isSameMonth && leadingDay)
    return `${Number(fromDate.slice(8))}${leadingDay[1] ?? ''} – ${end}`;

  const start = formatLocalDate(fromDate, locale, {
    ...LONG_DATE_FORMAT,
    year: isSameYear ? undefined : 'numeric',
  });
  return `${start} – ${end}`;
}

/** Returns `UTC`, `UTC+1` or `UTC−3:30`. */
export function formatUtcOffset(tzOffsetMin: number): string {
  if (tzOffsetMin === 0) return 'UTC';
  const hours = Math.floor(Math.abs(tzOffsetMin) / 60);
  const minutes = Math.abs(tzOffsetMin) % 60;
  const minuteSuffix = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${tzOffsetMin > 0 ? '+' : '−'}${hours}${minuteSuffix}`;
}
