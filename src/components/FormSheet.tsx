import { createContext, useContext, useEffect, useState } from 'react';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { DiscardDialog } from './DiscardDialog';

const SetIsDirtyContext = createContext<((isDirty: boolean) => void) | null>(
  null,
);

/** Call it with `formState.isDirty` in the form inside a `FormSheet`. */
export function useUnsavedChanges(isDirty: boolean): void {
  const setIsDirty = useContext(SetIsDirtyContext);
  useEffect(() => setIsDirty?.(isDirty), [isDirty, setIsDirty]);
}

/** A sheet that asks before it discards the changes to its form. */
export function FormSheet(props: Omit<SheetProps, 'canSwipeToClose'>) {
  return props.isOpen ? <OpenFormSheet {...props} /> : null;
}

function OpenFormSheet({ onClose, children, ...sheetProps }: SheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      >
        <SetIsDirtyContext value={setIsDirty}>{children}</SetIsDirtyContext>
      </Sheet>
      <DiscardDialog
        isOpen={isConfirming}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
