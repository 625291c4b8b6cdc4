import { router } from 'expo-router';

export function openProgramme(): void {
  router.navigate('/programme');
}
