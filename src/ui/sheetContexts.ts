import { createContext, type Dispatch, type SetStateAction } from 'react';

interface SheetStack {
  topSheetId: string | undefined;
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

/** The open sheets, in the order in which they opened. */
export const SheetStackContext = createContext<SheetStack | null>(null);

export const IsInsideSheetContext = createContext(false);
