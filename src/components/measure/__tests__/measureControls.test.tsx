import arabic from '@/i18n/locales/ar.json';
import { renderApp } from '@dev/testing/renderApp';
import { getButton, type ScreenElement } from '@dev/testing/screenSteps';

function getHostParent({ parent }: ScreenElement): ScreenElement {
  return typeof parent!.type === 'string' ? parent! : getHostParent(parent!);
}

// Start is the row's last child, and a right-to-left layout reverses a row.
it.each([
  { handed: 'right', language: 'en', startLabel: 'Start', flexDirection: 'row' },
  { handed: 'left', language: 'en', startLabel: 'Start', flexDirection: 'row-reverse' },
  {
    handed: 'right',
    language: 'ar',
    startLabel: arabic.measure.start,
    flexDirection: 'row-reverse',
  },
  { handed: 'left', language: 'ar', startLabel: arabic.measure.start, flexDirection: 'row' },
] as const)(
  'puts Start under the $handed thumb in the language $language',
  async ({ handed, language, startLabel, flexDirection }) => {
    await renderApp({ settings: { language }, player: { handed } });

    expect(getHostParent(getButton(startLabel))).toHaveStyle({ flexDirection });
  },
);
