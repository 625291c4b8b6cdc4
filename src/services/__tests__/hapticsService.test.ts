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
    ['go', [400], [400, 400]],
    ['setEnd', [400, 600], [400, 400, 200, 400]],
    ['sideChange', [400, 600, 600], [400, 400, 200, 400, 200, 400]],
    ['finish', [400, 600, 600, 600], [400, 400, 200, 400, 200, 400, 200, 400]],
  ] as const)('vibrates in its own pattern for the cue %s', (cue, ios, android) => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

    createHapticsService().playCue(cue);

    expect(vibrate).toHaveBeenCalledWith(Platform.select<readonly number[]>({ ios, android }));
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
