import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Sheet, type SheetProps } from '../ui/Sheet';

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
  const { t } = useTranslation();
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
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('app.discard.title')}
        message={t('app.discard.message')}
        confirmLabel={t('app.discard.confirm')}
        cancelLabel={t('app.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
