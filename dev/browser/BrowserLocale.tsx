import './textAlignment.css';

import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { useLocalization } from '@/hooks/useLocalization';
import { DEFAULT_LANGUAGE, type LanguageTag } from '@/i18n/languages';

const SetLanguageContext = createContext<(language: LanguageTag) => void>(() => undefined);

/**
 * react-native-web resolves `start` and `end` styles from a `lang` prop above them, where a phone
 * uses the `direction` style. The prop also makes the browser pick the right CJK glyphs.
 */
export function BrowserLocale({ children }: PropsWithChildren): ReactNode {
  const [language, setLanguage] = useState(DEFAULT_LANGUAGE);
  // React Native's types have no `lang` on View.
  const webProps = { lang: language };

  return (
    <View {...webProps} style={layoutStyles.fill}>
      <SetLanguageContext value={setLanguage}>{children}</SetLanguageContext>
    </View>
  );
}

/** Reports the app's language to the enclosing `BrowserLocale`. */
export function useBrowserLocale(): void {
  const setLanguage = useContext(SetLanguageContext);
  const { language } = useLocalization();
  useLayoutEffect(() => setLanguage(language), [setLanguage, language]);
}
