import { createContext, type Dispatch, type SetStateAction } from 'react';

export const IsInsideSheetContext = createContext(false);

/** Lets each sheet tell `OverlayProvider` that it is open. */
export const SetOpenSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);
