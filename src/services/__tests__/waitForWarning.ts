/** Silences the next `console.warn` call and resolves to its arguments. */
export function waitForWarning() {
  return new Promise<unknown[]>((resolve) => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation((...warning) => {
      warnSpy.mockRestore();
      resolve(warning);
    });
  });
}
