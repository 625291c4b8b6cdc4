import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

/** A result of `forwardRef`, as the components of react-native-web are. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function getScaledStyle(
  { allowFontScaling = true, maxFontSizeMultiplier, style }: TextProps,
  fontScale: number,
): TextStyle {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight, letterSpacing } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
    // Only Android scales it.
    letterSpacing: letterSpacing && letterSpacing * scale,
  };
}

/** Emulates the system text size, which react-native-web lacks. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  // A resize replaces the dimensions. This listener runs before those of the components.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}
