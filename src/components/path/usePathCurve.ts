import { useMemo } from 'react';

import { usePlayerStore } from '@/hooks/useStores';
import { getPlayer } from '@/logic/models/player';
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
  const handedness = usePlayerStore(({ players }) => getPlayer(players, swing.playerId).handed);

  return useMemo(() => {
    const curve = buildPathCurve(path, swing);
    return { curve, bodySide: findBodySide(curve, handedness) };
  }, [path, swing, handedness]);
}
