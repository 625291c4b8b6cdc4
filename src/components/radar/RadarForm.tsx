import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { RadarMatch } from '@/logic/models/player';
import { validateRadarMatch, type RadarRejection } from '@/logic/radar/radarMatch';
import { parseSpeedKmh } from '@/logic/radar/speedInput';
import { SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField } from '../ui/inputs/TextField';
import { LiveText } from '../ui/LiveText';
import { Row } from '../ui/Row';

type InputRejection = RadarRejection | { reason: 'notANumber' };

interface RadarFormProps {
  /** The average of the last `swingCount` swings, which the radar speed is related to. */
  measuredKmh: number;
  swingCount: number;
  onSubmit: (match: RadarMatch) => void;
}

/** Takes a typed radar speed, and rejects an implausible one with the reason. */
export function RadarForm({ measuredKmh, swingCount, onSubmit }: RadarFormProps): ReactNode {
  const styles = useStyles();
  const { translate, formatSpeed, formatWholeSpeed, unit } = useLocalization();
  const [text, setText] = useState('');
  const [rejection, setRejection] = useState<InputRejection | null>(null);
  const measured = formatSpeed(measuredKmh);
  const errorMessage = rejection && formatRejection(rejection);

  function formatRejection(inputRejection: InputRejection): string {
    if (inputRejection.reason === 'notANumber') {
      return translate('radar.errors.notANumber', { example: formatWholeSpeed(measuredKmh).value });
    }
    const speed = formatWholeSpeed(inputRejection.limitKmh).text;
    return translate(`radar.errors.${inputRejection.reason}`, { speed });
  }

  function changeText(newText: string): void {
    setText(newText);
    setRejection(null);
  }

  function submitText(): void {
    const radarKmh = parseSpeedKmh(text, {
      defaultUnit: unit,
      getUnitLabel: (speedUnit) => translate(`units.${speedUnit}`),
    });
    if (radarKmh === null) {
      setRejection({ reason: 'notANumber' });
      return;
    }

    const matchRejection = validateRadarMatch({ radarKmh, measuredKmh }, unit);
    if (matchRejection) setRejection(matchRejection);
    else onSubmit({ radarKmh, measuredKmh });
  }

  return (
    <>
      <View style={styles.field}>
        <AppText variant="bodyStrong">{translate('radar.field')}</AppText>
        <Row gap="md">
          <TextField
            accessibilityLabel={joinSpokenDetails(translate('radar.field'), measured.unit)}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            submitBehavior="submit"
            inputMode="decimal"
            returnKeyType="done"
            autoComplete="off"
            autoCorrect={false}
            style={[styles.input, errorMessage !== null && styles.invalidInput]}
          />
          <AppText variant="bodyLarge" color="textSecondary">
            {measured.unit}
          </AppText>
        </Row>
        <LiveText variant="caption" color={errorMessage === null ? 'textSecondary' : 'danger'}>
          {errorMessage ?? translate('radar.baseline', { count: swingCount, speed: measured.text })}
        </LiveText>
      </View>
      <Button label={translate('common.save')} onPress={submitText} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  input: { flex: 1, minWidth: 0, fontSize: TEXT_VARIANTS.value.fontSize },
  invalidInput: { borderColor: colors.danger },
}));
