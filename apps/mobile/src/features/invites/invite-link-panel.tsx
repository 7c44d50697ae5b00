import { APP_NAME, SCRIPT_BY_LANGUAGE, type Invite } from '@wellness/domain';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useServices } from '../../data/services-context';
import { createFormatters } from '../../i18n/formatters';
import { useTranslationIn } from '../../i18n/use-translation-in';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SkeletonList } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useRevokeInvite } from './use-invites';

interface InviteLinkPanelProps {
  invite: Invite;
  /** Reports whether the system's share sheet is open. */
  onSharingChange: (isSharing: boolean) => void;
  onRevoked: () => void;
}

/** Removes the scheme, and replaces the token, which is wider than a line, with an ellipsis. */
function abbreviateUrl(url: string): string {
  return url.replace(/^https?:\/\//, '').replace(/[^/]+$/, '…');
}

export function InviteLinkPanel({ invite, onSharingChange, onRevoked }: InviteLinkPanelProps) {
  const { t } = useTranslation('invites');
  const translateMessage = useTranslationIn(invite.language, 'invite-message');
  const { linkSharer, clipboard } = useServices();
  const { countryCode } = useAccount();
  const getErrorMessage = useErrorMessage();
  const revocation = useRevokeInvite();
  const [outcome, setOutcome] = useState<'copied' | 'copyFailed' | 'shareFailed' | null>(null);
  if (translateMessage === null) return <SkeletonList rowCount={2} />;

  const { formatDate } = createFormatters(`${invite.language}-${countryCode}`);
  const formatMessage = (url: string) =>
    translateMessage(invite.bookId === null ? 'note.shareText' : 'join.shareText', {
      url,
      date: formatDate(invite.expiresAt, 'dayMonth'),
      appName: APP_NAME,
    }).trim();
  const message = formatMessage(invite.url);
  // After a clipboard failure the user selects the text, which must then contain the full URL.
  const isSelectable = outcome === 'copyFailed';

  async function shareMessage() {
    onSharingChange(true);
    setOutcome((await linkSharer.shareText(message)) === 'opened' ? null : 'shareFailed');
    onSharingChange(false);
  }

  async function copyMessage() {
    setOutcome((await clipboard.copyText(message)) === 'copied' ? 'copied' : 'copyFailed');
  }

  function revokeInvite() {
    revocation.mutate(invite.id, {
      onSuccess() {
        onRevoked();
        showToast({ message: t('link.revoked') });
      },
    });
  }

  return (
    <>
      <Card color="accentContainer">
        <Text selectable={isSelectable} variant="bodySmall" script={SCRIPT_BY_LANGUAGE[invite.language]}>
          {isSelectable ? message : formatMessage('')}
        </Text>
        {!isSelectable && <IconLine icon={LinkSimpleIcon}>{abbreviateUrl(invite.url)}</IconLine>}
      </Card>
      {outcome && (
        <Notice isAnnounced kind={outcome === 'copied' ? 'success' : 'info'} message={t(`link.${outcome}`)} />
      )}
      {revocation.isError && <Notice kind="error" message={getErrorMessage(revocation.error)} />}
      <Column>
        <Button icon={ShareNetworkIcon} label={t('link.share')} onPress={() => void shareMessage()} />
        <Button variant="secondary" icon={CopyIcon} label={t('link.copy')} onPress={() => void copyMessage()} />
        <Button variant="link" label={t('link.revoke')} loading={revocation.isPending} onPress={revokeInvite} />
      </Column>
    </>
  );
}
