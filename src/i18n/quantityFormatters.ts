import type { SpeedUnit } from '@/logic/models/settings';
import { roundToDisplayedSpeed, SPEED_FRACTION_DIGIT_COUNT } from '@/logic/speedUnits';

import type { FormatNumber } from './numberFormatter';
import type { Translate } from './translator';

/** A formatted measurement, in parts for two-size typesetting and whole for running text. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface QuantityFormatters {
  formatSpeed: (speedKmh: number) => Quantity;
  /** Omits a zero fraction: "100 km/h", but "62.1 mph". */
  formatGoalSpeed: (speedKmh: number) => Quantity;
  /** With a plus or minus sign. */
  formatSpeedChange: (changeKmh: number) => Quantity;
  /** With a plus-minus sign. */
  formatSpeedSpread: (spreadKmh: number) => Quantity;
  formatAcceleration: (accelMs2: number) => Quantity;
  formatDuration: (durationMs: number) => Quantity;
  formatCount: (count: number) => Quantity;
  /** A whole number with a plus or minus sign. */
  formatSignedNumber: (value: number) => string;
}

const NO_BREAK_SPACE = '\u00A0';

function createQuantity(value: string, unit = ''): Quantity {
  return { value, unit, text: unit === '' ? value : value + NO_BREAK_SPACE + unit };
}

function getChangeSign(change: number): string {
  if (change === 0) return '±';
  return change > 0 ? '+' : '−';
}

export function createQuantityFormatters(
  unit: SpeedUnit,
  translate: Translate,
  formatNumber: FormatNumber,
): QuantityFormatters {
  const speedUnitLabel = translate(`units.${unit}`);
  const accelerationUnitLabel = translate('units.ms2');
  const durationUnitLabel = translate('units.ms');

  function formatSignedSpeed(sign: string, speedKmh: number): Quantity {
    const magnitude = Math.abs(roundToDisplayedSpeed(speedKmh, unit));
    return createQuantity(
      sign + formatNumber(magnitude, SPEED_FRACTION_DIGIT_COUNT),
      speedUnitLabel,
    );
  }

  return {
    formatSpeed: (speedKmh) => formatSignedSpeed('', speedKmh),
    formatGoalSpeed: (speedKmh) => {
      const speed = roundToDisplayedSpeed(speedKmh, unit);
      const fractionDigitCount = Number.isInteger(speed) ? 0 : SPEED_FRACTION_DIGIT_COUNT;
      return createQuantity(formatNumber(speed, fractionDigitCount), speedUnitLabel);
    },
    formatSpeedChange: (changeKmh) =>
      formatSignedSpeed(getChangeSign(roundToDisplayedSpeed(changeKmh, unit)), changeKmh),
    formatSpeedSpread: (spreadKmh) => formatSignedSpeed('±', spreadKmh),
    formatAcceleration: (accelMs2) => createQuantity(formatNumber(accelMs2), accelerationUnitLabel),
    formatDuration: (durationMs) => createQuantity(formatNumber(durationMs), durationUnitLabel),
    formatCount: (count) => createQuantity(formatNumber(count)),
    formatSignedNumber: (value) => getChangeSign(value) + formatNumber(Math.abs(value)),
  };
}
