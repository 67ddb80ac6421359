import { useState, type ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import type { SheetProps } from '../../ui/Sheet';

interface SheetRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'value'> {
  renderSheet: (
    sheetProps: Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>,
  ) => ReactNode;
}

/** A row that opens a sheet to edit its value. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen &&
        renderSheet({
          isOpen,
          onClose: () => setIsOpen(false),
          title: rowProps.title,
        })}
    </>
  );
}
