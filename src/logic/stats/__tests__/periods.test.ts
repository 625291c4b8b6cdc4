import { getDayIndex } from '../localDays';
import { getPeriod } from '../periods';

const parseDayIndex = (localDate: string) => getDayIndex(Date.parse(`${localDate}T12:00`));

describe('getPeriod', () => {
  it.each([
    ['day', '2028-02-13', '2028-02-13', '2028-02-13'],
    ['week', '2028-02-13', '2028-02-07', '2028-02-13'],
    ['week', '2028-02-14', '2028-02-14', '2028-02-20'],
    ['month', '2028-02-13', '2028-02-01', '2028-02-29'],
  ] as const)('finds the %s of %s from %s to %s', (unit, date, firstDate, lastDate) => {
    expect(getPeriod(parseDayIndex(date), unit)).toEqual({
      firstDayIndex: parseDayIndex(firstDate),
      lastDayIndex: parseDayIndex(lastDate),
    });
  });
});
