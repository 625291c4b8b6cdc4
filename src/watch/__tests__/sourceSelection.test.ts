import { advanceTime, connectDevices, startSession } from './testDevices';

describe('the source', () => {
  it("becomes the watch, and the phone's session stops, after Start on the watch", async () => {
    const { phone, watch } = await connectDevices();
    phone.measurementStore.getState().startMeasuring();

    watch.startMeasuring();
    await advanceTime();

    expect(phone.measurementStore.getState()).toMatchObject({
      source: 'watch',
      session: { state: 'stopped' },
    });
  });

  it("keeps the phone's session when a watch that was left measuring reconnects", async () => {
    const { phone, watch, transport, reconnectLink } = await connectDevices();
    transport.setState('unreachable');
    watch.selectSport('golf');
    watch.startMeasuring();
    await advanceTime(60_000);
    phone.measurementStore.getState().startMeasuring();
    const { session } = phone.measurementStore.getState();

    await reconnectLink();

    expect(phone.measurementStore.getState()).toMatchObject({ source: 'phone', session });
  });

  it('returns to the phone when the watch is unpaired', async () => {
    const { phone, transport } = await startSession();

    transport.setState('notPaired');
    await advanceTime(10_000);

    expect(phone.measurementStore.getState().source).toBe('phone');
  });

  it('stays a measuring watch when a setting changes during onboarding', async () => {
    const { phone } = await startSession();

    await phone.settingsStore.getState().updateSettings({ unit: 'mph' });

    expect(phone.measurementStore.getState().source).toBe('watch');
  });

  it('stays the phone when a Stop and a sport change reach the watch together', async () => {
    const { phone, transport, reconnectLink } = await startSession();
    await phone.settingsStore.getState().updateSettings({ onboardingDone: true });
    transport.setState('unreachable');
    phone.measurementStore.getState().selectSource('phone');
    phone.measurementStore.getState().selectSport('golf');
    await advanceTime(10_000);
    phone.measurementStore.getState().startMeasuring();

    await reconnectLink();

    expect(phone.measurementStore.getState()).toMatchObject({
      source: 'phone',
      session: { state: 'measuring' },
    });
  });
});
