import type { KeepAwakeService } from '@/services/types';

export interface FakeKeepAwake extends KeepAwakeService {
  getWakeLockCount: () => number;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const wakeLocks = new Set<symbol>();
  return {
    acquireWakeLock() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => {
        wakeLocks.delete(wakeLock);
      };
    },
    getWakeLockCount: () => wakeLocks.size,
  };
}
