import { screen } from '@testing-library/react-native';

import { getSwingKey } from '@/storage/storageKeys';
import { buildId, buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { captureSharedView, getHeading, pressButton, selectOption } from '@dev/testing/screenSteps';

const swing = buildSwing({
  maxSpeedKmh: 80,
  avgSpeedKmh: 42,
  handSpeedAtPeakKmh: 30,
  peakAccelMs2: 73,
  durationMs: 520,
  phases: { prepMs: 120, accelMs: 150, followMs: 250 },
});
const recordSwing = buildSwing({ maxSpeedKmh: 95, isSaturated: true });
const swings = [swing, recordSwing];
const url = `/swing/${swing.id}`;
const recordUrl = `/swing/${recordSwing.id}`;

describe('the analysis', () => {
  it.each([
    [
      'four metrics',
      [
        'Max speed, 80.0 km/h',
        'Average in swing, 42.0 km/h',
        'Peak acceleration, 73 m/s²',
        'Duration, 520 ms',
      ],
    ],
    ['phase durations', ['Preparation, 120 ms', 'Acceleration, 150 ms', 'Follow-through, 250 ms']],
    ['arm and wrist terms', ['Arm, 30.0 km/h', 'Wrist, 50.0 km/h']],
    ['acceleration curve', ['Acceleration curve. It peaks at 73 m/s² after 270 ms.']],
  ])('shows the %s', async (_topic, expectedLabels) => {
    await renderApp({ url, swings });

    for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['record flag', 'Record'],
    ['saturation notice', /sensor’s limit/],
  ])('shows no %s on an ordinary swing', async (_topic, text) => {
    await renderApp({ url, swings });

    expect(screen.queryByText(text)).not.toBeOnTheScreen();
  });

  it('flags the record', async () => {
    await renderApp({ url: recordUrl, swings });

    expect(screen.getByText('Record')).toBeOnTheScreen();
  });

  it('says when the sensor saturated', async () => {
    await renderApp({ url: recordUrl, swings });

    expect(screen.getByText(/reached the sensor’s limit/)).toBeOnTheScreen();
  });

  it('shows the difference from the record', async () => {
    await renderApp({ url, swings });

    expect(screen.getByText('−15.0 km/h')).toBeOnTheScreen();
  });

  it('subtracts the displayed values in mph', async () => {
    // 46.54 and 61.45 mph differ by 14.9, but are displayed as 46.5 and 61.5.
    const comparedSwings = [
      { ...swing, maxSpeedKmh: 74.9 },
      { ...recordSwing, maxSpeedKmh: 98.9 },
    ];

    await renderApp({ url, swings: comparedSwings, settings: { unit: 'mph' } });

    expect(screen.getByText('−15.0 mph')).toBeOnTheScreen();
  });

  it.each([
    [url, 'Ties your record'],
    [recordUrl, 'Ties your next best'],
  ])('labels a tie on %s as "%s"', async (swingUrl, expectedText) => {
    const tiedSwings = [
      { ...recordSwing, maxSpeedKmh: 80.1 },
      { ...swing, maxSpeedKmh: 80.14, startedAt: '2026-03-14T10:01:00.000Z' },
    ];

    await renderApp({ url: swingUrl, swings: tiedSwings });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/±0\.0/)).not.toBeOnTheScreen();
  });

  it('compares only with swings of the same player', async () => {
    const otherPlayerSwing = buildSwing({
      maxSpeedKmh: 120,
      playerId: buildId('other'),
      sessionId: buildId('other'),
    });

    await renderApp({ url, swings: [...swings, otherPlayerSwing] });

    expect(screen.getByText('−15.0 km/h')).toBeOnTheScreen();
  });

  it('shows arm and wrist terms that add up to the displayed max speed', async () => {
    await renderApp({ url, swings: [{ ...swing, maxSpeedKmh: 80.04, handSpeedAtPeakKmh: 30.06 }] });

    expect(screen.getByLabelText('Arm, 30.1 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wrist, 49.9 km/h')).toBeOnTheScreen();
  });

  it('overlays the record on the speed curve', async () => {
    await renderApp({ url, swings });

    await selectOption('Speed');

    expect(screen.getByRole('img', { name: /^Speed curve/ })).toBeOnTheScreen();
    expect(screen.getByText('Record · 95.0 km/h')).toBeOnTheScreen();
  });

  it('does not overlay the record on itself', async () => {
    await renderApp({ url: recordUrl, swings });

    await selectOption('Speed');

    expect(screen.queryByText('Record · 95.0 km/h')).not.toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function shareImage() {
    await pressButton('Share');
    await pressButton('Share image');
  }

  it('captures a card with the sport, date, speed and record flag', async () => {
    const { services } = await renderApp({ url: recordUrl, swings });

    const card = await captureSharedView(services, 'Share');

    expect(card).toHaveTextContent(/Personal record.*Tennis.*95\.0km\/h.*March 1\d, 2026/);
  });

  it('uses the speed unit of the settings', async () => {
    const { services } = await renderApp({ url, swings, settings: { unit: 'mph' } });

    expect(await captureSharedView(services, 'Share')).toHaveTextContent(/49\.7mph/);
  });

  it('claims no record for an ordinary swing', async () => {
    const { services } = await renderApp({ url, swings });

    expect(await captureSharedView(services, 'Share')).not.toHaveTextContent(/Personal record/);
  });

  it('says when sharing is unavailable', async () => {
    const { services } = await renderApp({ url, swings });
    services.share.setAvailable(false);

    await shareImage();

    expect(screen.getByText('Sharing isn’t available on this device')).toBeOnTheScreen();
  });

  it('shows a failure in the preview, which stays open', async () => {
    const { services } = await renderApp({ url, swings });
    services.share.setFailing(true);

    await shareImage();

    expect(screen.getByText(/^Couldn’t share the image/)).toBeOnTheScreen();
    expect(screen.getByText('Share preview')).toBeOnTheScreen();
  });
});

describe('a swing that cannot be shown', () => {
  it('has its own state when it is missing', async () => {
    await renderApp({ url: `/swing/${buildId('missing')}`, swings });

    expect(screen.getByText('This swing isn’t here')).toBeOnTheScreen();
  });

  it('leads to Measure when a link opened it', async () => {
    await renderApp({ url });

    await pressButton('Go back');

    expect(getHeading('Measure')).toBeOnTheScreen();
  });

  async function openUnreadableSwing() {
    const { services } = await renderApp({ url: '/history', swings });
    services.storage.failReadsTransiently(new RegExp(getSwingKey(swing.id)));
    await pressButton(/^Tennis, 80/);
    return services.storage;
  }

  it('reports a read error', async () => {
    await openUnreadableSwing();

    expect(screen.getByText('This swing couldn’t be opened')).toBeOnTheScreen();
  });

  it('opens on Retry after a read error', async () => {
    const storage = await openUnreadableSwing();

    storage.clearFaults();
    await pressButton('Retry');

    expect(getHeading('Tennis swing')).toBeOnTheScreen();
  });
});
