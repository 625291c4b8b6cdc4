import type { DeviceLocale } from '@/logic/models/deviceLocale';
import type { Settings, SpeedUnit } from '@/logic/models/settings';

import { createDateFormatter, type FormatDate } from './dateFormatter';
import { LANGUAGES, type LayoutDirection, type WritingSystem } from './languages';
import { createNumberFormatter, type FormatNumber } from './numberFormatter';
import { createQuantityFormatters, type QuantityFormatters } from './quantityFormatters';
import { resolveLocale, type Locale } from './resolveLocale';
import { createTranslator, type Translate } from './translator';

/** Everything that depends on the user's language, region and speed unit. */
export interface Localization extends Locale, QuantityFormatters {
  writingSystem: WritingSystem;
  direction: LayoutDirection;
  unit: SpeedUnit;
  translate: Translate;
  formatNumber: FormatNumber;
  formatDate: FormatDate;
}

const RIGHT_TO_LEFT_WRITING_SYSTEMS: readonly WritingSystem[] = ['arabic', 'hebrew'];

export function createLocalization(
  { language, unit }: Pick<Settings, 'language' | 'unit'>,
  deviceLocale: DeviceLocale,
): Localization {
  const locale = resolveLocale(language, deviceLocale);
  const { writingSystem } = LANGUAGES[locale.language];
  const direction = RIGHT_TO_LEFT_WRITING_SYSTEMS.includes(writingSystem) ? 'rtl' : 'ltr';
  const formatNumber = createNumberFormatter(locale.localeTag);
  const translate = createTranslator(locale.language, formatNumber);

  return {
    ...locale,
    ...createQuantityFormatters({ unit, direction, translate, formatNumber }),
    writingSystem,
    direction,
    unit,
    translate,
    formatNumber,
    formatDate: createDateFormatter(locale),
  };
}
