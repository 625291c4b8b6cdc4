import Crosshair from 'lucide-react-native/icons/crosshair';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

import type { WorkoutKind } from '@/logic/models/workout';

import type { Glyph } from '../ui/Icon';

export const WORKOUT_GLYPHS: Record<WorkoutKind, Glyph> = {
  speedTest: Timer,
  speedSets: Zap,
  consistency: Crosshair,
  custom: SlidersHorizontal,
};
