import { useEffect } from 'react';

import { useColors } from '@/hooks/useTheme';

/** Passes the colours of the app's theme to phoneFrame.css. */
export function useFrameColors(): void {
  const colors = useColors();

  useEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('--system-bar-color', colors.textPrimary);
    style.setProperty('--page-color', colors.surfaceRaised);
    style.setProperty('--bezel-color', colors.border);
    style.setProperty('--shadow-color', colors.shadow);
  }, [colors]);
}
