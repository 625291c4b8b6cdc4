/** Writes `error` and its causes to the device's log. */
export function logError(error: unknown): void {
  const chain = [error];
  for (let link = error; link instanceof Error && link.cause !== undefined; link = link.cause) {
    chain.push(link.cause);
  }
  console.warn(...chain);
}

/** Handles the rejection of a native call that no caller awaits and that the app can do without. */
export function logRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((cause: unknown) => logError(new Error(`${operationName} failed`, { cause })));
}
