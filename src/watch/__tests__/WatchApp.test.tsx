import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeLocale } from '@dev/fakes/fakeLocale';

import { WatchApp } from '../WatchApp';
import { advanceTime, connectDevices } from './testDevices';

async function renderFace() {
  const devices = await connectDevices();
  render(
    <WatchApp controller={devices.watch} deviceLocale={createFakeLocale().getDeviceLocale()} />,
  );
  return devices;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('offers Stop after Start', async () => {
  await renderFace();

  pressButton('Start');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it.each([
  ['Next sport', 'Badminton'],
  ['Previous sport', 'Golf'],
])('changes from Tennis with "%s" to %s', async (buttonName, expectedSport) => {
  await renderFace();

  pressButton(buttonName);

  expect(screen.getByText(expectedSport)).toBeOnTheScreen();
});

it('shows the live speed', async () => {
  const { watch } = await renderFace();
  pressButton('Start');

  watch.getCapture().onLiveSpeed({ timeMs: 0, speedKmh: 42, isSwinging: true });
  await act(() => advanceTime());

  expect(screen.getByLabelText('42.0')).toBeOnTheScreen();
});

it("holds a swing's max speed in the phone's unit", async () => {
  const { phone, watch } = await renderFace();
  await phone.settingsStore.getState().updateSettings({ unit: 'mph' });
  await act(() => advanceTime());

  await act(async () => watch.recordSwing({ maxSpeedKmh: 96.56 }));

  expect(screen.getByLabelText('60.0')).toBeOnTheScreen();
  expect(screen.getByText('mph')).toBeOnTheScreen();
});

it('names a lost connection after 6 s of silence', async () => {
  const { transport } = await renderFace();

  transport.setState('unreachable');
  await act(() => advanceTime(6000));

  expect(screen.getByLabelText('Phone, Not connected')).toBeOnTheScreen();
});

it('shows the number of queued swings while disconnected', async () => {
  const { watch, transport } = await renderFace();
  transport.setState('unreachable');
  await act(() => advanceTime(6000));

  await act(async () => watch.recordSwing());

  expect(screen.getByText('1 swing to send')).toBeOnTheScreen();
});

it('says that a discarded stroke was not counted', async () => {
  const { watch } = await renderFace();
  pressButton('Start');

  act(() => watch.getCapture().onRejection?.({ startMs: 0, reason: 'tooShort' }));

  expect(screen.getByText('Swing not counted')).toBeOnTheScreen();
});

it.each([
  ['workoutPermissionDenied', 'Allow Workouts'],
  ['otherWorkoutActive', 'Workout running'],
] as const)('shows the card for %s when Start is blocked', async (error, expectedTitle) => {
  const { watch } = await renderFace();
  watch.setWorkoutError(error);

  pressButton('Start');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('starts on Retry once the error is fixed', async () => {
  const { watch } = await renderFace();
  watch.setWorkoutError('otherWorkoutActive');
  pressButton('Start');
  watch.setWorkoutError('none');

  pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
