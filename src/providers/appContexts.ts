import { createContext, useContext, type Context } from 'react';
import type { LocalDate } from '../domain/dates/LocalDate';
import type { AppServices } from '../services/AppServices';
import type { AppStore } from '../store/createAppStore';

function createNamedContext<Value>(displayName: string): Context<Value | null> {
  const context = createContext<Value | null>(null);
  context.displayName = displayName;
  return context;
}

export const ServicesContext =
  createNamedContext<AppServices>('ServicesContext');
export const StoreContext = createNamedContext<AppStore>('StoreContext');
export const TodayContext = createNamedContext<LocalDate>('TodayContext');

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
