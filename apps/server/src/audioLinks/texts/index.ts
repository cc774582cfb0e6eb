import type { PageLanguage } from '../../http/pageLanguage';
import { ar } from './ar';
import { de } from './de';
import { en, type PageTexts } from './en';
import { es } from './es';
import { fr } from './fr';
import { pl } from './pl';

export type { PageTexts };

export const PAGE_TEXTS: Record<PageLanguage, PageTexts> = { en, de, es, fr, pl, ar };
