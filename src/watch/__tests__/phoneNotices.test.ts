import { advanceTime, connectDevices, startSession } from './testDevices';

describe('the phone', () => {
  it("has the reason for an interruption of the watch's sensors", async () => {
    const { phone, watch } = await startSession();

    watch.getCapture().onFault('sensorsStalled');
    await advanceTime();

    expect(phone.measurementStore.getState().interruption).toBe('sensorsStalled');
  });

  it('has the reason for a session that ended with the watch app', async () => {
    const devices = await startSession();

    await devices.restartWatch();
    await advanceTime();

    expect(devices.phone.measurementStore.getState().interruption).toBe('background');
  });

  it('shows a toast for a blocked Start on the watch while it is measuring', async () => {
    const { phone, watch } = await connectDevices();
    phone.measurementStore.getState().startMeasuring();
    watch.setWorkoutError('otherWorkoutActive');

    watch.startMeasuring();
    await advanceTime();

    expect(phone.shownToasts).toMatchObject([
      { messageKey: 'watch.errors.otherWorkoutActive.message' },
    ]);
  });

  it.each([
    [70, 'watch.swingsReceived'],
    [95, 'watch.recordReceived'],
  ])(
    'announces a backlog with %i km/h against a record of 80 as %s',
    async (maxSpeedKmh, messageKey) => {
      const { phone, watch, transport, reconnectLink } = await connectDevices();
      watch.recordSwing({ maxSpeedKmh: 80 });
      await advanceTime();
      transport.setState('unreachable');
      watch.recordSwing({ maxSpeedKmh });
      watch.recordSwing({ maxSpeedKmh: 60 });

      await reconnectLink();

      expect(phone.shownToasts.at(-1)).toMatchObject({ messageKey, count: 2 });
    },
  );
});
