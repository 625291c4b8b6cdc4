import { impactAsync, notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createHapticsService } from '../hapticsService';
import { waitForWarning } from './waitForWarning';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

describe('createHapticsService', () => {
  it('plays one heavy pulse for a swing', () => {
    createHapticsService().playSwingFeedback();

    expect(impactAsync).toHaveBeenCalledWith('heavy');
  });

  it('plays the success pattern for a record', () => {
    createHapticsService().playRecordFeedback();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it.each([
    ['playSwingFeedback', impactAsync],
    ['playRecordFeedback', notificationAsync],
  ] as const)('handles a native rejection in %s', async (methodName, nativeFunction) => {
    const error = new Error('The vibrator service is unavailable');
    jest.mocked(nativeFunction).mockRejectedValueOnce(error);

    createHapticsService()[methodName]();

    expect(await waitForWarning()).toContain(error);
  });
});

describe('playCue', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['go', [0], [0, 400]],
    ['setEnd', [0, 600], [0, 400, 200, 400]],
    ['sideChange', [0, 600, 600], [0, 400, 200, 400, 200, 400]],
    ['finish', [0, 600, 600, 600], [0, 400, 200, 400, 200, 400, 200, 400]],
  ] as const)('vibrates in its own pattern for the cue %s', (cue, ios, android) => {
    createHapticsService().playCue(cue);
    jest.runAllTimers();

    expect(vibrate).toHaveBeenCalledWith(Platform.select<readonly number[]>({ ios, android }));
  });

  it("requests no vibration for 400 ms, which would cancel a swing's feedback", () => {
    createHapticsService().playCue('setEnd');
    jest.advanceTimersByTime(399);

    expect(vibrate).not.toHaveBeenCalled();
  });
});
