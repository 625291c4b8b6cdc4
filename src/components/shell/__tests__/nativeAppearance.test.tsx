import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { StoresContext } from '@/hooks/useStores';
import { launchSeededApp } from '@/store/__tests__/testApp';

import { NativeAppearance } from '../NativeAppearance';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('gives system views the %s appearance as %s', async (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const app = await launchSeededApp({ settings: { appearance } });

  render(
    <StoresContext value={app}>
      <NativeAppearance />
    </StoresContext>,
  );

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
