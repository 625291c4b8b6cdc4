import { act, renderHook } from '@testing-library/react-native';

import { createLiveSpeedStore } from '@/store/liveSpeed/liveSpeedStore';

import { useStrokeSpeedKmh } from '../useStrokeSpeedKmh';

/** Renders the hook during a stroke at `speedKmh` that follows the swing `firstSwing`. */
function renderDuringStroke(speedKmh: number) {
  const liveSpeedStore = createLiveSpeedStore();
  const hook = renderHook(
    (lastSwingId: string) => useStrokeSpeedKmh({ liveSpeedStore, lastSwingId }),
    { initialProps: 'firstSwing' },
  );
  liveSpeedStore.getState().pushSpeed({ timeMs: 0, speedKmh, isSwinging: true });
  act(() => jest.runOnlyPendingTimers());
  return hook;
}

beforeEach(() => jest.useFakeTimers());

it('returns the live speed while the last swing is unchanged', () => {
  const { result, rerender } = renderDuringStroke(70);

  rerender('firstSwing');

  expect(result.current).toBe(70);
});

it('returns null once the stroke is saved as a new swing', () => {
  const { result, rerender } = renderDuringStroke(70);

  rerender('secondSwing');

  expect(result.current).toBeNull();
});
