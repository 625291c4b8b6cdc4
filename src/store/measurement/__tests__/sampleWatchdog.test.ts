import { startSampleWatchdog } from '../sampleWatchdog';

describe('startSampleWatchdog', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('does not fire within 1.5 s while the sensors start', () => {
    const onTimeout = jest.fn();
    startSampleWatchdog(onTimeout);

    jest.advanceTimersByTime(1500);

    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('fires once if the sensors never start', () => {
    const onTimeout = jest.fn();
    startSampleWatchdog(onTimeout);

    jest.advanceTimersByTime(10_000);

    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it('tolerates a gap just under 500 ms', () => {
    const onTimeout = jest.fn();
    startSampleWatchdog(onTimeout).recordSample();

    jest.advanceTimersByTime(499);

    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('does not fire when its overdue timer runs before the samples of a 2 s stall', () => {
    const onTimeout = jest.fn();
    startSampleWatchdog(onTimeout).recordSample();

    jest.setSystemTime(Date.now() + 2000);
    jest.runOnlyPendingTimers();

    expect(onTimeout).not.toHaveBeenCalled();
  });
});
