import type { SpeedUnit } from '@/logic/models/settings';
import { MS_PER_S } from '@/logic/motion/physics';
import {
  compareSpeeds,
  convertFromKmh,
  roundToDisplayedSpeed,
  SPEED_FRACTION_DIGIT_COUNT,
  SPEED_RESOLUTION,
} from '@/logic/speedUnits';

import type { LayoutDirection } from './languages';
import type { FormatNumber } from './numberFormatter';
import { createQuantity, type Quantity, type QuantityParts } from './quantity';
import type { Translate } from './translator';

const METERS_PER_FOOT = 0.3048;
const RATIO_SEPARATOR = '\u00A0:\u00A0';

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
  /** For an estimate, whose fraction would claim too much precision. */
  formatWholeSpeed: (speedKmh: number) => Quantity;
  formatAcceleration: (accelMs2: number) => Quantity;
  formatDuration: (durationMs: number) => Quantity;
  formatSeconds: (durationMs: number) => Quantity;
  /** In feet if the speed unit is mph. */
  formatLength: (lengthM: number) => Quantity;
  formatAngle: (angleDeg: number) => Quantity;
  /** For example "2.9 : 1". */
  formatRatio: (ratio: number) => Quantity;
  formatRatioSpread: (spread: number) => Quantity;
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

  function formatDecimal(
    value: number,
    fractionDigitCount: number,
    parts: Omit<QuantityParts, 'digits'>,
  ): Quantity {
    return createQuantity({ ...parts, digits: formatNumber(value, fractionDigitCount) }, direction);
  }

  function formatWholeNumber(value: number, unitLabel = '', sign = ''): Quantity {
    return formatDecimal(value, 0, { sign, unit: unitLabel });
  }

  function formatDisplayedSpeed(displayedSpeed: number, sign: string): Quantity {
    return formatDecimal(displayedSpeed, SPEED_FRACTION_DIGIT_COUNT, {
      sign,
      unit: speedUnitLabel,
    });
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
    formatWholeSpeed: (speedKmh) =>
      formatWholeNumber(convertFromKmh(speedKmh, unit), speedUnitLabel),
    formatAcceleration: (accelMs2) => formatWholeNumber(accelMs2, translate('units.ms2')),
    formatDuration: (durationMs) => formatWholeNumber(durationMs, translate('units.ms')),
    formatSeconds: (durationMs) =>
      formatDecimal(durationMs / MS_PER_S, 2, { unit: translate('units.secondSymbol') }),
    formatLength: (lengthM) =>
      unit === 'mph'
        ? formatDecimal(lengthM / METERS_PER_FOOT, 1, { unit: translate('units.footSymbol') })
        : formatDecimal(lengthM, 1, { unit: translate('units.meterSymbol') }),
    formatAngle: (angleDeg) => formatDecimal(angleDeg, 0, { suffix: '°' }),
    formatRatio: (ratio) => formatDecimal(ratio, 1, { suffix: RATIO_SEPARATOR + formatNumber(1) }),
    formatRatioSpread: (spread) => formatDecimal(spread, 2, { sign: '±' }),
    formatCount: (count) => formatWholeNumber(count),
    formatStep: (step) => formatWholeNumber(Math.abs(step), '', getChangeSign(step)),
  };
}
