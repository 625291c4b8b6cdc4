import type { SpeedUnit } from '@/logic/models/settings';
import {
  compareSpeeds,
  roundToDisplayedSpeed,
  SPEED_FRACTION_DIGIT_COUNT,
  SPEED_RESOLUTION,
} from '@/logic/speedUnits';

import type { LayoutDirection } from './languages';
import type { FormatNumber } from './numberFormatter';
import { createQuantity, type Quantity } from './quantity';
import type { Translate } from './translator';

export interface QuantityFormatters {
  formatSpeed: (speedKmh: number) => Quantity;
  formatOptionalSpeed: (speedKmh: number | undefined) => Quantity | undefined;
  /** Omits a zero fraction: "100 km/h", but "62.1 mph". */
  formatGoalSpeed: (speedKmh: number) => Quantity;
  /**
   * The displayed `speedKmh` minus the displayed `baselineKmh`, with its sign. Speeds that do not
   * tie but are displayed as the same mph value give "<0.1".
   */
  formatSpeedDifference: (speedKmh: number, baselineKmh: number) => Quantity;
  /** `formatSpeedDifference` without the sign, for a remainder such as the distance to a goal. */
  formatSpeedGap: (speedKmh: number, baselineKmh: number) => Quantity;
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

  function formatDisplayedSpeed(displayedSpeed: number, sign: string): Quantity {
    const digits = formatNumber(displayedSpeed, SPEED_FRACTION_DIGIT_COUNT);
    return createQuantity({ sign, digits, unit: speedUnitLabel }, direction);
  }

  function formatSpeedMagnitude(speedKmh: number, sign = ''): Quantity {
    return formatDisplayedSpeed(roundToDisplayedSpeed(Math.abs(speedKmh), unit), sign);
  }

  function formatDisplayedGap(speedKmh: number, baselineKmh: number, sign = ''): Quantity {
    const gap = Math.abs(
      roundToDisplayedSpeed(speedKmh, unit) - roundToDisplayedSpeed(baselineKmh, unit),
    );
    const isBelowResolution = gap === 0 && compareSpeeds(speedKmh, baselineKmh) !== 0;
    return isBelowResolution
      ? formatDisplayedSpeed(SPEED_RESOLUTION, '<')
      : formatDisplayedSpeed(gap, sign);
  }

  return {
    formatSpeed: (speedKmh) => formatSpeedMagnitude(speedKmh),
    formatOptionalSpeed: (speedKmh) =>
      speedKmh === undefined ? undefined : formatSpeedMagnitude(speedKmh),
    formatGoalSpeed: (speedKmh) => {
      const speed = roundToDisplayedSpeed(speedKmh, unit);
      return Number.isInteger(speed)
        ? formatWholeNumber(speed, speedUnitLabel)
        : formatSpeedMagnitude(speedKmh);
    },
    formatSpeedDifference: (speedKmh, baselineKmh) => {
      const sign = getChangeSign(compareSpeeds(speedKmh, baselineKmh));
      return formatDisplayedGap(speedKmh, baselineKmh, sign);
    },
    formatSpeedGap: (speedKmh, baselineKmh) => formatDisplayedGap(speedKmh, baselineKmh),
    formatSpeedSpread: (spreadKmh) => formatSpeedMagnitude(spreadKmh, '±'),
    formatAcceleration: (accelMs2) => formatWholeNumber(accelMs2, translate('units.ms2')),
    formatDuration: (durationMs) => formatWholeNumber(durationMs, translate('units.ms')),
    formatCount: (count) => formatWholeNumber(count),
    formatStep: (step) => formatWholeNumber(Math.abs(step), '', getChangeSign(step)),
  };
}
