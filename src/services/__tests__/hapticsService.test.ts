import { impactAsync, notificationAsync } from 'expo-haptics';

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
