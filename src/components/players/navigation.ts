import { router } from 'expo-router';

export function openPlayers(): void {
  router.navigate('/players');
}

export function openPlayerEditor(playerId: string): void {
  router.navigate(`/player/${playerId}`);
}
