import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportOptions } from '@/hooks/useSportOptions';
import { useSettingsStore } from '@/hooks/useStores';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { GlyphTile } from '../ui/GlyphTile';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { Touchable } from '../ui/Touchable';

/** The last step. Setting `onboardingDone` makes the root layout show Measure. */
export function SportChoice(): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const { translate } = useLocalization();
  const sportOptions = useSportOptions();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [defaultSport, setDefaultSport] = useState(useSelectedSport());

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <AppText role="heading" variant="screenTitle">
            {translate('onboarding.sport.title')}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            {translate('onboarding.sport.body')}
          </AppText>
        </View>
        <View
          role="radiogroup"
          accessibilityLabel={translate('measure.sport')}
          style={styles.options}
        >
          {sportOptions.map(({ value: sportId, label }) => {
            const isSelected = sportId === defaultSport;
            return (
              <Touchable
                key={sportId}
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={label}
                onPress={() => setDefaultSport(sportId)}
                style={[surface, styles.option, isSelected && selected]}
              >
                <GlyphTile glyph={SPORT_GLYPHS[sportId]} />
                <AppText
                  variant="button"
                  color={isSelected ? 'accentText' : 'textPrimary'}
                  style={layoutStyles.fill}
                >
                  {label}
                </AppText>
                <Icon
                  glyph={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'accentText' : 'border'}
                />
              </Touchable>
            );
          })}
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={translate('onboarding.finish')}
          onPress={() => updateSettings({ defaultSport, onboardingDone: true })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 0 },
  heading: { gap: SPACING.xs, padding: SPACING.sm },
  options: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: TIGHT_SPACING.md,
    paddingEnd: SPACING.lg,
  },
});
