import {
  advanceTime,
  connectDevices,
  setNextDelivery,
  startSession,
  type TestDevices,
} from './testDevices';

function getSportIds({ phone, watch }: TestDevices) {
  return {
    phone: phone.settingsStore.getState().settings.defaultSport,
    watch: watch.getFaceState().settings.sportId,
  };
}

describe('a sport change', () => {
  it('works from the watch', async () => {
    const devices = await connectDevices();

    devices.watch.selectSport('golf');
    await advanceTime();

    expect(getSportIds(devices)).toEqual({ phone: 'golf', watch: 'golf' });
  });

  it("from the phone stops the watch's session and starts one in the new sport", async () => {
    const { phone, watch } = await connectDevices();
    watch.recordSwing();
    await advanceTime();

    phone.measurementStore.getState().selectSport('badminton');
    await advanceTime();

    expect(phone.getSessions()).toMatchObject([{ sportId: 'tennis', state: 'stopped' }]);
    expect(phone.getWatchState().session).toMatchObject({
      sportId: 'badminton',
      state: 'measuring',
    });
  });

  it('is not reverted by a delayed ping', async () => {
    const devices = await connectDevices();
    setNextDelivery(devices, [1000]);
    devices.watch.selectSport('golf');
    await advanceTime();

    devices.phone.measurementStore.getState().selectSport('baseball');
    await advanceTime(1000);

    expect(getSportIds(devices)).toEqual({ phone: 'baseball', watch: 'baseball' });
  });

  it('on the phone during an outage survives a restart of the phone', async () => {
    const devices = await startSession();
    devices.watch.stopMeasuring();
    devices.transport.setState('unreachable');
    devices.phone.measurementStore.getState().selectSport('golf');
    await advanceTime();
    await devices.restartPhone();

    await devices.reconnectLink();

    expect(getSportIds(devices)).toEqual({ phone: 'golf', watch: 'golf' });
  });

  it('on both ends during an outage resolves to the later one', async () => {
    const devices = await connectDevices();
    devices.transport.setState('unreachable');
    devices.phone.measurementStore.getState().selectSport('baseball');
    await advanceTime();
    devices.watch.selectSport('golf');

    await devices.reconnectLink();

    expect(getSportIds(devices)).toEqual({ phone: 'golf', watch: 'golf' });
  });

  it('during an outage does not end a session that the watch started afterwards', async () => {
    const devices = await connectDevices();
    devices.transport.setState('unreachable');
    devices.phone.measurementStore.getState().selectSport('baseball');
    await advanceTime();
    devices.watch.startMeasuring();

    await devices.reconnectLink();

    expect(getSportIds(devices)).toEqual({ phone: 'tennis', watch: 'tennis' });
  });
});

it("keeps the phone's unit, language and handedness on a watch that restarts out of range", async () => {
  const devices = await connectDevices();
  const preferences = { unit: 'mph', language: 'de', handed: 'left' } as const;
  await devices.phone.settingsStore.getState().updateSettings({ unit: 'mph', language: 'de' });
  devices.phone.measurementStore.getState().selectHandedness('left');
  await advanceTime();
  devices.transport.setState('unreachable');

  await devices.restartWatch();

  expect(devices.watch.getFaceState().settings).toMatchObject(preferences);
});

it("applies a change of handedness to the watch's next stroke", async () => {
  const { phone, watch } = await startSession();

  phone.measurementStore.getState().selectHandedness('left');
  await advanceTime();

  expect(watch.getCapture().handedness).toBe('left');
});
