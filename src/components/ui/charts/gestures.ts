import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

/** A touch that moves farther than this is a drag. */
const DRAG_THRESHOLD = 8;

/** Recognises a drag that starts horizontally. One that starts vertically scrolls the screen. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

export function createTap(): TapGesture {
  return Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD);
}
