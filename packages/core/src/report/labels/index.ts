import type { Language } from '@sitelog/protocol';
import { z } from 'zod';

import { en } from './en';
import { es } from './es';
import type { ReportLabels } from './reportLabels';

export const REPORT_LANGUAGES = ['en', 'es'] as const satisfies Language[];

export const reportLanguageSchema = z.enum(REPORT_LANGUAGES);
export type ReportLanguage = z.infer<typeof reportLanguageSchema>;

export const REPORT_LABELS: Record<ReportLanguage, ReportLabels> = { en, es };
