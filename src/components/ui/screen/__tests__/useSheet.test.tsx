import { act, renderHook } from '@testing-library/react-native';

import { useSheet } from '../useSheet';

function renderClosingSheet() {
  const afterDismiss = jest.fn();
  const { result } = renderHook(useSheet);
  act(() => result.current.openSheet());
  act(() => result.current.closeSheet(afterDismiss));
  return { afterDismiss, ...result.current.sheetProps };
}

describe('the action of closeSheet', () => {
  it('does not run while the sheet is closing', () => {
    const { afterDismiss } = renderClosingSheet();

    expect(afterDismiss).not.toHaveBeenCalled();
  });

  it('runs after the first dismissal only', () => {
    const { afterDismiss, onDismiss } = renderClosingSheet();

    onDismiss?.();
    onDismiss?.();

    expect(afterDismiss).toHaveBeenCalledTimes(1);
  });

  it('is kept when the closing sheet is closed again', () => {
    const { afterDismiss, onClose, onDismiss } = renderClosingSheet();

    act(onClose);
    onDismiss?.();

    expect(afterDismiss).toHaveBeenCalledTimes(1);
  });
});
