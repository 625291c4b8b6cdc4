import { version } from 'react-native-reanimated/package.json';

import { expo } from '../../package.json';

// SDK 57 pins 4.5.1, which can revert a finished animation after a stall.
describe('Reanimated', () => {
  it('is at least 4.5.5', () => {
    expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  });

  it('is not downgraded by `expo install --fix`', () => {
    expect(expo.install.exclude).toContain('react-native-reanimated');
  });
});
