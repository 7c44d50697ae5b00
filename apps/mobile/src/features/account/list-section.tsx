import type { ReactNode } from 'react';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list-row';

export function ListSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <SectionHeader variant="caption" title={title} />
      <List>{children}</List>
    </Column>
  );
}
