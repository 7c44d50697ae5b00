import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useStoredBook } from '../shared-books/use-books';

/** Says who will see the page. */
export function PageAudience({ bookId }: { bookId: string | null }) {
  const { t } = useTranslation(['journal-editor', 'shared-books']);
  const book = useStoredBook(bookId);
  const { colors, iconScale, isLargeText } = useTheme();
  const isShared = bookId !== null;
  const AudienceIcon = isShared ? UsersIcon : LockSimpleIcon;
  const backgroundColor = isShared ? colors.accentContainer : colors.surface;
  return (
    <Row
      gap={isLargeText ? 'sm' : 'xs'}
      style={[styles.badge, { backgroundColor, maxWidth: isLargeText ? '100%' : '55%' }]}
    >
      <AudienceIcon size={14 * iconScale} weight="bold" color={colors.textPrimary} />
      <Text variant="caption" weight="semibold" style={styles.text}>
        {book ? t('shared-books:audience', { title: book.title }) : t(isShared ? 'audience.book' : 'audience.personal')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.full },
  text: { flexShrink: 1 },
});
