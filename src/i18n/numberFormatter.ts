export type FormatNumber = (value: number, fractionDigitCount?: number) => string;

export function createNumberFormatter(localeTag: string): FormatNumber {
  // Constructing an Intl formatter is slow on Hermes.
  const formatsByDigitCount: Intl.NumberFormat[] = [];

  return (value, fractionDigitCount = 0) => {
    formatsByDigitCount[fractionDigitCount] ??= new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    return formatsByDigitCount[fractionDigitCount].format(value);
  };
}
