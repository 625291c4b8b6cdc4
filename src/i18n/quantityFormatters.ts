import type { SpeedUnit } from '@/logic/models/settings';
import { roundToDisplayedSpeed, SPEED_FRACTION_DIGIT_COUNT } from '@/logic/speedUnits';

import type { LayoutDirection } from './languages';
import type { FormatNumber } from './numberFormatter';
import { createQuantity, type Quantity } from './quantity';
import type { Translate } from './translator';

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
  formatStep: (step: number) => Quantity;
}

interface QuantityFormatterOptions {
  unit: SpeedUnit;
  direction: LayoutDirection;
  translate: Translate;
  formatNumber: FormatNumber;
}

function getChangeSign(change: number): string {
  if (change === 0) return '±';
  return change > 0 ? '+' : '−';
}

export function createQuantityFormatters({
  unit,
  direction,
  translate,
  formatNumber,
}: QuantityFormatterOptions): QuantityFormatters {
  const speedUnitLabel = translate(`units.${unit}`);

  function formatWholeNumber(value: number, unitLabel = '', sign = ''): Quantity {
    return createQuantity({ sign, digits: formatNumber(value), unit: unitLabel }, direction);
  }

  function formatSpeedMagnitude(speedKmh: number, sign = ''): Quantity {
    const magnitude = roundToDisplayedSpeed(Math.abs(speedKmh), unit);
    const digits = formatNumber(magnitude, SPEED_FRACTION_DIGIT_COUNT);
    return createQuantity({ sign, digits, unit: speedUnitLabel }, direction);
  }

  return {
    formatSpeed: (speedKmh) => formatSpeedMagnitude(speedKmh),
    formatGoalSpeed: (speedKmh) => {
      const speed = roundToDisplayedSpeed(speedKmh, unit);
      return Number.isInteger(speed)
        ? formatWholeNumber(speed, speedUnitLabel)
        : formatSpeedMagnitude(speedKmh);
    },
    formatSpeedChange: (changeKmh) =>
      formatSpeedMagnitude(changeKmh, getChangeSign(roundToDisplayedSpeed(changeKmh, unit))),
    formatSpeedSpread: (spreadKmh) => formatSpeedMagnitude(spreadKmh, '±'),
    formatAcceleration: (accelMs2) => formatWholeNumber(accelMs2, translate('units.ms2')),
    formatDuration: (durationMs) => formatWholeNumber(durationMs, translate('units.ms')),
    formatCount: (count) => formatWholeNumber(count),
    formatStep: (step) => formatWholeNumber(Math.abs(step), '', getChangeSign(step)),
  };
}
