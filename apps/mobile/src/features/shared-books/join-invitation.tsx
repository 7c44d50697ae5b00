import type { BookDetails, InvitePreview } from '@wellness/domain';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageHeading } from '../../ui/headings';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../journal/use-is-narrow-window';
import { BookCover } from './book-cover';

export type JoinPreview = Extract<InvitePreview<BookDetails>, { errorCode: null }>;

interface JoinInvitationProps {
  preview: JoinPreview;
  noticeText: string;
  headerLeading?: ReactNode;
  footer: ReactNode;
}

export function JoinInvitation({
  preview: { inviterName, title, cover },
  noticeText,
  ...screenProps
}: JoinInvitationProps) {
  const { t } = useTranslation('invite-message');
  const coverWidth = useIsNarrowWindow() ? 124 : 170;
  return (
    <Screen navigation="close" {...screenProps} contentStyle={styles.content}>
      <View style={styles.cover}>
        <BookCover cover={cover} title={title} width={coverWidth} />
      </View>
      <PageHeading align="center" title={t('join.title', { name: inviterName })} message={t('join.body', { title })} />
      <Notice icon={InfoIcon} message={noticeText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  cover: { alignSelf: 'center', marginVertical: spacing.sm, transform: [{ rotate: '-3deg' }] },
});
