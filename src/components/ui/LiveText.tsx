import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './AppText';

interface LiveTextProps extends ComponentProps<typeof AppText> {
  children: string;
  /** Also announces the first text, for a message that is mounted only while it applies. */
  isAlert?: boolean;
}

/** Text that screen readers announce when it changes. `Text` ignores `aria-live` on a phone. */
export function LiveText({ children: text, isAlert, ...textProps }: LiveTextProps): ReactNode {
  const previousTextRef = useRef(isAlert ? '' : text);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousTextRef.current = text;
  }, [text]);

  return (
    <AppText accessibilityLiveRegion="polite" {...textProps}>
      {text}
    </AppText>
  );
}
