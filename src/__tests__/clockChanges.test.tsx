import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes/fakeServices';
import { buildId, buildSwing } from '@dev/fixtures/builders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getHeading } from '@dev/testing/screenSteps';
import { getTimestampDaysAgo, resetClock } from '@dev/testing/testClock';

/** 18:00 on 1 June and 09:00 on 2 June in Los Angeles. In Berlin, both are on 2 June. */
const LOS_ANGELES_SWINGS = ['2026-06-02T01:00:00.000Z', '2026-06-02T16:00:00.000Z'].map(
  (startedAt, swingIndex) =>
    buildSwing({ startedAt, sessionId: buildId(`session${swingIndex}`), utcOffsetMinutes: -420 }),
);

function buildSwingDaysAgo(dayCount: number) {
  return buildSwing({ startedAt: getTimestampDaysAgo(dayCount) });
}

function moveToTimeZone({ appLifecycle, locale }: FakeServices, timeZone: string) {
  locale.setTimeZone(timeZone);
  act(appLifecycle.enterForeground);
}

beforeEach(resetClock);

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

  it('keeps the days of the time zone in which the swings were made', async () => {
    const { services } = await renderApp({ url, swings: LOS_ANGELES_SWINGS });

    moveToTimeZone(services, 'Europe/Berlin');

    expect(getHeading('Mon, Jun 1')).toBeOnTheScreen();
  });

  it('keeps the times of the time zone in which the swings were made', async () => {
    const { services } = await renderApp({ url, swings: LOS_ANGELES_SWINGS });

    moveToTimeZone(services, 'Europe/Berlin');

    expect(screen.getAllByText(/\b0?9:00/)).not.toHaveLength(0);
  });

  it('takes today from a new time zone without a restart', async () => {
    jest.setSystemTime(Date.parse('2026-06-02T16:30:00Z'));
    const { services } = await renderApp({ url, swings: LOS_ANGELES_SWINGS.slice(1) });

    moveToTimeZone(services, 'Pacific/Kiritimati');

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

  it('keeps the days of the time zone in which the swings were made', async () => {
    jest.setSystemTime(Date.parse('2026-06-04T12:00:00Z'));
    const { services } = await renderApp({ url, swings: LOS_ANGELES_SWINGS });

    moveToTimeZone(services, 'Europe/Berlin');

    expect(screen.getByRole('img', { name: /2 days of swings/ })).toBeOnTheScreen();
  });
});
