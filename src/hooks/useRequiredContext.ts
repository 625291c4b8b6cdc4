import { useContext, type Context } from 'react';

/** Reads `context`, and throws if no provider is mounted above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
