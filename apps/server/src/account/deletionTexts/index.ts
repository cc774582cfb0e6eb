import type { PageLanguage } from '../../http/pageLanguage';
import { ar } from './ar';
import { de } from './de';
import { en, type DeletionTexts } from './en';
import { es } from './es';
import { fr } from './fr';
import { pl } from './pl';

export type { DeletionTexts };

export const DELETION_TEXTS: Record<PageLanguage, DeletionTexts> = { en, de, es, fr, pl, ar };
