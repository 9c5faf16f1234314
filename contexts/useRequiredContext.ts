import { type Context, use } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`The component is not a descendant of ${providerName}`);
  return value;
}
