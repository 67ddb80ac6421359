import { createContext } from 'react';

interface Field {
  label: string;
  hasError: boolean;
  setIsFocused: (isFocused: boolean) => void;
}

/** Connects a `TextInput` to the `FieldFrame` around it. */
export const FieldContext = createContext<Field | null>(null);
