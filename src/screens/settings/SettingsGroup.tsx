import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stack } from '../../ui/Stack';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <SectionHeader title={title} isSubtle />
      <ListGroup>{children}</ListGroup>
    </Stack>
  );
}
