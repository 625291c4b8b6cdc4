import { router } from 'expo-router';

export function openSwing(swingId: string): void {
  router.navigate(`/swing/${swingId}`);
}

export function openSession(sessionId: string): void {
  router.navigate(`/session/${sessionId}`);
}

export function openCalibration(): void {
  router.navigate('/calibration');
}

export function openMeasure(): void {
  router.navigate('/');
}

/** Closes every screen above the tabs. */
export function returnToMeasure(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it, and returns to Measure. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
