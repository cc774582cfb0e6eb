import type { Language } from '@sitelog/protocol';
import { z } from 'zod';

import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pl } from './pl';
import type { ReportLabels } from './reportLabels';

export const REPORT_LANGUAGES = ['en', 'de', 'es', 'fr', 'pl', 'ar'] as const satisfies Language[];

export const reportLanguageSchema = z.enum(REPORT_LANGUAGES);
export type ReportLanguage = z.infer<typeof reportLanguageSchema>;

export const REPORT_LABELS: Record<ReportLanguage, ReportLabels> = { en, de, es, fr, pl, ar };
