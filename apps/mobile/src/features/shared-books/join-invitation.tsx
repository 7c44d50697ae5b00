import type { BookDetails, InvitePreview } from '@wellness/domain';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageHeading } from '../../ui/headings';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { BookCover } from './book-cover';

export type JoinPreview = Extract<InvitePreview<BookDetails>, { errorCode: null }>;

interface JoinInvitationProps {
  preview: JoinPreview;
  noticeText: string;
  headerLeading?: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

export function JoinInvitation({
  preview: { inviterName, title, cover },
  noticeText,
  children,
  ...screenProps
}: JoinInvitationProps) {
  const { t } = useTranslation('invite-message');
  const isWindowShort = useIsWindowShort();
  return (
    <Screen navigation="close" {...screenProps} contentStyle={styles.content}>
      <View style={styles.cover}>
        {isWindowShort ? <BookCover cover={cover} width={84} /> : <BookCover cover={cover} title={title} width={164} />}
      </View>
      <PageHeading
        align="center"
        variant={isWindowShort ? 'title' : 'display'}
        title={t('join.title', { name: inviterName })}
        message={t('join.body', { title })}
      />
      <Notice icon={InfoIcon} message={noticeText} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  cover: { alignSelf: 'center', marginVertical: spacing.sm, transform: [{ rotate: '-3deg' }] },
});
