import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { createNamedContext } from './useRequiredContext';

interface SheetStack {
  topSheetId: string | undefined;
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

/** The open sheets, in the order in which they opened. */
export const SheetStackContext =
  createNamedContext<SheetStack>('SheetStackContext');

export const IsInsideSheetContext = createContext(false);

export const SetSheetFooterContext = createNamedContext<
  (footer: ReactNode) => void
>('SetSheetFooterContext');
