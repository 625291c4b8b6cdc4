import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { Quantity } from '@/i18n/quantity';
import { TEST_NAMES, type TestName } from '@/logic/programme/programmePlans';
import type { ProgrammeProgress } from '@/logic/programme/programmeProgress';
import { compareSpeeds } from '@/logic/speedUnits';

import { TestChart } from './TestChart';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';
import { StatRow } from '../ui/stats/StatRow';

export function TestsCard({ progress }: { progress: ProgrammeProgress }): ReactNode {
  const { translate, formatSpeed, unit } = useLocalization();
  const { tests, change } = progress;
  const isSlower = change !== null && compareSpeeds(change.speedKmh, change.baselineKmh) < 0;

  /** Omits the unit, which the card's heading states. */
  function formatResult(name: TestName): Quantity | undefined {
    const test = tests.find((candidate) => candidate.name === name);
    return test && { ...formatSpeed(test.speedKmh), unit: '' };
  }

  return (
    <Card title={translate('programme.tests.title')} accessory={translate(`units.${unit}`)}>
      {tests.length > 0 && <TestChart tests={tests} />}
      {/* Each result stays under its point of the chart. */}
      <View style={LEFT_TO_RIGHT_STYLE}>
        <StatRow
          stats={TEST_NAMES.map((name) => ({
            label: translate(`programme.tests.${name}`),
            quantity: formatResult(name),
          }))}
        />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {translate(isSlower ? 'programme.slowerHint' : 'programme.tests.hint')}
      </AppText>
    </Card>
  );
}
