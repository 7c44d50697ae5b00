import { BOOK_COVERS, type BookCoverName } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceMark } from '../../ui/choice';
import { Column, Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { BookCover } from './book-cover';

export function CoverPicker({ value, onChange }: { value: BookCoverName; onChange: (cover: BookCoverName) => void }) {
  const { t } = useTranslation('shared-books');
  const coverWidth = useIsNarrowWindow() ? 46 : 58;
  return (
    <Column>
      <Text variant="label">{t('form.cover')}</Text>
      <Row role="radiogroup" aria-label={t('form.cover')} gap="xxs" justify="space-between">
        {BOOK_COVERS.map((cover) => (
          <PressableScale
            key={cover}
            role="radio"
            label={t(`form.covers.${cover}`)}
            aria-checked={cover === value}
            haptic="selection"
            onPress={() => onChange(cover)}
          >
            <Column align="center">
              <BookCover cover={cover} width={coverWidth} />
              <ChoiceMark isSelected={cover === value} />
            </Column>
          </PressableScale>
        ))}
      </Row>
    </Column>
  );
}
