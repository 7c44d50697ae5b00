import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import type { ImportFile } from './read-import-file';

const PAGE_SIZE = 10;

export function SkippedRowList({ file: { source, skippedRows } }: { file: ImportFile }) {
  const { t } = useTranslation('data-import');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (skippedRows.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader title={t('skipped.title')} />
      <List>
        {skippedRows.slice(0, visibleCount).map(({ rowNumber, reason, journalName }) => (
          <ListRow
            key={`${journalName}/${rowNumber}`}
            title={t(`skipped.position.${source}`, { rowNumber })}
            icon={FileDashedIcon}
            tint="study"
            value={journalName}
            description={t(`skipped.reasons.${reason}`)}
          />
        ))}
      </List>
      {visibleCount < skippedRows.length && (
        <Button
          variant="link"
          label={t('skipped.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
