import { z } from 'zod';

import { LANGUAGE_TAGS, type LanguageTag } from '@/i18n/languages';

/** Parses the comma-separated tags of the environment variable `LANGUAGES`, if it is set. */
export function readLanguageFilter(): LanguageTag[] | undefined {
  return z.array(z.enum(LANGUAGE_TAGS)).optional().parse(process.env.LANGUAGES?.split(','));
}
