import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountServices, useOptionalAccount } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import { ScreenLanguage } from '../../i18n/screen-language';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useTheme } from '../../ui/theme';
import { LanguageButton } from '../account/language-button';
import { AppLockGate, DeferredScreen } from '../app-lock/app-lock-gate';
import { useAuthFlow } from '../auth/auth-flow';
import { LinkOutcomeScreen, UnavailableLinkScreen } from '../invites/link-status-screens';
import { useInvitePreview } from '../invites/use-invites';
import { useLinkErrorMessage } from '../invites/use-link-error-message';
import { useLinkLanguage, type LanguageChoice } from '../invites/use-link-language';
import { JoinInvitation, type JoinPreview } from './join-invitation';

interface JoinProps {
  token: string;
  preview: JoinPreview;
}

function SignedOutJoin({ token, preview, language, onLanguageChange }: JoinProps & LanguageChoice) {
  const { t } = useTranslation(['shared-books', 'invite-message']);
  const { isLargeText } = useTheme();
  const [, setAppLanguage] = useLanguage();

  function startAuthFlow(path: '/sign-up' | '/sign-in') {
    setAppLanguage(language);
    useAuthFlow.setState({ joinToken: token });
    router.replace(path, { withAnchor: true });
  }

  // With large text, a footer of two buttons is too tall to stay pinned.
  const signInLink = <Button variant="link" label={t('join.signIn')} onPress={() => startAuthFlow('/sign-in')} />;

  return (
    <JoinInvitation
      preview={preview}
      headerLeading={
        <LanguageButton label={t('invite-message:language')} value={language} onChange={onLanguageChange} />
      }
      noticeText={t(`join.regions.${preview.region}`)}
      footer={
        <>
          <Button label={t('join.createAccount')} onPress={() => startAuthFlow('/sign-up')} />
          {!isLargeText && signInLink}
        </>
      }
    >
      {isLargeText && signInLink}
    </JoinInvitation>
  );
}

function SignedInJoin({ token, preview }: JoinProps) {
  const { t } = useTranslation('shared-books');
  const account = useAccount();
  const { apiClient } = useAccountServices();
  const getErrorMessage = useLinkErrorMessage();
  const {
    mutate: sendRequest,
    data: result,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => apiClient.request('POST /v1/join-links/:token', { params: { token } }),
  });
  const name = preview.inviterName;

  if (account.region !== preview.region) {
    return (
      <LinkOutcomeScreen
        kind="permission"
        title={t('join.otherRegionTitle')}
        message={t('join.otherRegionMessage', { name })}
      />
    );
  }
  if (account.state !== 'active') {
    return <LinkOutcomeScreen kind="permission" title={t('join.inactiveTitle')} message={t('join.inactiveMessage')} />;
  }
  if (result) {
    return (
      <LinkOutcomeScreen
        kind="empty"
        artwork={artworks.mail}
        title={t(result.isMember ? 'join.memberTitle' : 'join.sentTitle')}
        message={result.isMember ? t('join.memberMessage') : t('join.sentMessage', { name })}
      />
    );
  }
  return (
    <JoinInvitation
      preview={preview}
      noticeText={t('join.nameNotice', { inviterName: name, name: account.displayName })}
      footer={
        <>
          {error && <Notice kind="error" message={getErrorMessage(error)} />}
          <Button label={t('join.ask')} loading={isPending} onPress={() => sendRequest()} />
        </>
      }
    />
  );
}

export function JoinLinkScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const account = useOptionalAccount();
  const query = useInvitePreview('join', token, (apiClient) =>
    apiClient.request('GET /v1/join-links/:token', { params: { token } }),
  );
  const preview = query.data;
  const languageChoice = useLinkLanguage(preview?.language);
  // A reader who has just installed the app has not chosen its language yet.
  if (account === null) {
    return (
      <ScreenLanguage language={languageChoice.language}>
        {preview?.errorCode === null ? (
          <SignedOutJoin token={token} preview={preview} {...languageChoice} />
        ) : (
          <UnavailableLinkScreen query={query} />
        )}
      </ScreenLanguage>
    );
  }
  if (preview?.errorCode !== null) return <UnavailableLinkScreen query={query} />;
  // This route is public, but asking to join acts for the account.
  return (
    <AppLockGate>
      <DeferredScreen>
        <SignedInJoin key={token} token={token} preview={preview} />
      </DeferredScreen>
    </AppLockGate>
  );
}
