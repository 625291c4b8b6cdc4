/** Handles the rejection of a native call that no caller awaits and that the app can do without. */
export function warnOnRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
