import { findLanguage } from '@sitelog/protocol';
import type { FastifyRequest } from 'fastify';

const PAGE_LANGUAGES = ['en', 'de', 'es', 'fr', 'pl', 'ar'] as const;

export type PageLanguage = (typeof PAGE_LANGUAGES)[number];

/** Takes the first language that pages have. Browsers list `Accept-Language` by preference. */
export function selectPageLanguage({ headers }: Pick<FastifyRequest, 'headers'>): PageLanguage {
  const acceptedLanguages = (headers['accept-language'] ?? '').split(/[,;]/).map(findLanguage);
  const [language = 'en'] = acceptedLanguages.flatMap((acceptedLanguage) =>
    PAGE_LANGUAGES.filter((pageLanguage) => pageLanguage === acceptedLanguage),
  );
  return language;
}
