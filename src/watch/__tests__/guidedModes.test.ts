import { createSpeedTestPlan } from '@/logic/workouts/workoutPlans';

import { advanceTime, connectDevices } from './testDevices';

/** Several pings and their replies. */
const SYNC_DURATION_MS = 5000;

async function connectDuringWorkout() {
  const devices = await connectDevices();
  devices.phone.workoutStore.getState().startWorkout(createSpeedTestPlan());
  return devices;
}

describe('during a workout', () => {
  it("the phone ignores the watch's sport without requesting confirmation", async () => {
    const { phone, watch } = await connectDuringWorkout();

    watch.selectSport('golf');
    await advanceTime(SYNC_DURATION_MS);

    expect(phone.settingsStore.getState().settings.defaultSport).toBe('tennis');
    expect(phone.modeStore.getState().pendingChange).toBeNull();
  });

  it('the phone keeps measuring, and stops a session that starts on the watch', async () => {
    const { phone, watch } = await connectDuringWorkout();

    watch.startMeasuring();
    await advanceTime(SYNC_DURATION_MS);

    expect(phone.measurementStore.getState()).toMatchObject({
      source: 'phone',
      session: { state: 'measuring' },
    });
    expect(phone.getWatchState().session?.state).toBe('stopped');
  });
});
