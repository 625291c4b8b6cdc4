import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './AppText';

interface LiveTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Text that screen readers announce when it changes. `Text` ignores `aria-live` on a phone. */
export function LiveText({ children: text, ...textProps }: LiveTextProps): ReactNode {
  const previousTextRef = useRef(text);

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
