import { createContext, useContext, type Context } from 'react';

export function createNamedContext<Value>(
  displayName: string,
): Context<Value | null> {
  const context = createContext<Value | null>(null);
  context.displayName = displayName;
  return context;
}

export function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(
      `${context.displayName} has no provider above this component`,
    );
  }
  return value;
}
