import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import type { FakeServices } from '@dev/fakes/fakeServices';
import type { Trajectory } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';

import { advanceTime } from './renderApp';

export type ScreenElement = ReturnType<typeof screen.getByRole>;

type AccessibleName = string | RegExp;

const FLEXIBLE_VIEW_LAYOUT = { x: 0, y: 0, width: 300, height: 300 };
const OTHER_VIEW_LAYOUT = { ...FLEXIBLE_VIEW_LAYOUT, height: 40 };

export function getButton(name: AccessibleName): ScreenElement {
  return screen.getByRole('button', { name });
}

export function getHeading(name: AccessibleName): ScreenElement {
  return screen.getByRole('heading', { name });
}

/** Activates a control as a screen reader does, and applies the promises that result. */
export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: AccessibleName): Promise<void> {
  return pressControl('radio', name);
}

export function selectTab(name: AccessibleName): Promise<void> {
  return pressControl('tab', name);
}

export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

/** Queues `motion` on the fake sensors, and advances the time by `durationMs`. */
export async function playMotion(
  { motionSource }: Pick<FakeServices, 'motionSource'>,
  motion: Trajectory,
  durationMs = motion.durationMs,
): Promise<void> {
  motionSource.playSamples(recordMotion(motion));
  await advanceTime(durationMs);
}

/** Returns the native views under `root`, including those of hidden screens. */
export function getHostElements(root: ScreenElement = screen.root): ScreenElement[] {
  return root.findAll((element: ScreenElement) => typeof element.type === 'string');
}

/** Jest computes no layout, and the gauge and the charts render only once they have a size. */
export function emitLayoutEvents(): void {
  for (const element of getHostElements().filter(({ props }) => props.onLayout)) {
    const isFlexible = StyleSheet.flatten(element.props.style)?.flex === 1;
    const layout = isFlexible ? FLEXIBLE_VIEW_LAYOUT : OTHER_VIEW_LAYOUT;
    // KeyboardAvoidingView calls `persist`.
    fireEvent(element, 'layout', { nativeEvent: { layout }, persist: () => {} });
  }
}

/** Shares through the button `name`, and returns the view that the share service received. */
export async function captureSharedView(
  { share }: Pick<FakeServices, 'share'>,
  name: AccessibleName,
): Promise<ScreenElement> {
  // The share sheet stays open, because closing it unmounts the view.
  const shareViewImage = jest.spyOn(share, 'shareViewImage').mockReturnValue(new Promise(() => {}));
  await pressButton(name);
  await pressButton('Share image');
  const [[view]] = shareViewImage.mock.calls;
  return getHostElements(screen.root.find(({ instance }: ScreenElement) => instance === view))[0];
}
