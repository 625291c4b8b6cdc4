import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes/fakeServices';
import { buildSwing } from '@dev/fixtures/builders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getHeading } from '@dev/testing/screenSteps';
import { getTimestampDaysAgo, resetClock } from '@dev/testing/testClock';

/** At 01:00 and 12:00 today. Two time zones to the west, the first one belongs to yesterday. */
const NIGHT_AND_NOON_SWINGS = [-11 * 60, 0].map((minutesAfterNoon) =>
  buildSwing({ startedAt: getTimestampDaysAgo(0, minutesAfterNoon) }),
);

function buildSwingDaysAgo(dayCount: number) {
  return buildSwing({ startedAt: getTimestampDaysAgo(dayCount) });
}

function moveTwoTimeZonesWest({ appLifecycle }: FakeServices) {
  const offsetMinutes = new Date().getTimezoneOffset() + 120;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
  act(appLifecycle.enterForeground);
}

beforeEach(resetClock);
afterEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockRestore());

describe('History', () => {
  const url = '/history';

  it('renames Today to Yesterday at midnight', async () => {
    jest.setSystemTime(new Date().setHours(23, 59, 58));
    await renderApp({ url, swings: [buildSwingDaysAgo(0)] });

    await advanceTime(2000);

    expect(getHeading('Yesterday')).toBeOnTheScreen();
  });

  it('shows the date when the app returns to the foreground two days later', async () => {
    const { services } = await renderApp({ url, swings: [buildSwingDaysAgo(0)] });

    jest.setSystemTime(Date.parse(getTimestampDaysAgo(-2)));
    act(services.appLifecycle.enterForeground);

    expect(getHeading('Sat, Jun 20')).toBeOnTheScreen();
  });

  it('groups the swings by the days of a new time zone', async () => {
    const { services } = await renderApp({ url, swings: NIGHT_AND_NOON_SWINGS });

    moveTwoTimeZonesWest(services);

    expect(getHeading('Yesterday')).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  const url = '/progress';

  it('drops the oldest of the 7 days at midnight', async () => {
    jest.setSystemTime(new Date().setHours(23, 59, 58));
    await renderApp({ url, swings: [buildSwingDaysAgo(6)] });
    expect(screen.getByRole('img', { name: /1 day of swings/ })).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.getByText('No swings in this range')).toBeOnTheScreen();
  });

  it('groups the swings by the days of a new time zone', async () => {
    const { services } = await renderApp({ url, swings: NIGHT_AND_NOON_SWINGS });

    moveTwoTimeZonesWest(services);

    expect(screen.getByRole('img', { name: /2 days of swings/ })).toBeOnTheScreen();
  });
});
