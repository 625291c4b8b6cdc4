import { useMemo } from 'react';

import { usePlayer } from '@/hooks/usePlayer';
import type { Swing, SwingPath } from '@/logic/models/swing';
import {
  buildPathCurve,
  findBodySide,
  type BodySide,
  type PathCurve,
} from '@/logic/pathView/pathCurve';

export function usePathCurve(
  path: SwingPath,
  swing: Swing,
): { curve: PathCurve; bodySide: BodySide } {
  const handedness = usePlayer(swing.playerId).handed;

  return useMemo(() => {
    const curve = buildPathCurve(path, swing);
    return { curve, bodySide: findBodySide(curve, handedness) };
  }, [path, swing, handedness]);
}
