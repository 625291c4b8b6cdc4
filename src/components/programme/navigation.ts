import { router } from 'expo-router';

export function openProgramme(): void {
  router.navigate('/programme');
}

/** Closes every screen above the tabs. */
export function returnToMeasure(): void {
  router.dismissTo('/');
}
