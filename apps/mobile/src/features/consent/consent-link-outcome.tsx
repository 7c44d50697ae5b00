import type { Language } from '@wellness/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOptionalAccount } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import { useAnnouncement } from '../../ui/announce';
import type { Artwork } from '../../ui/illustration';
import { navigateBack } from '../../ui/navigate-back';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';

interface ConsentLinkOutcomeProps {
  title: string;
  message: string;
  artwork: Artwork;
  language: Language;
  mayHaveParentAccount: boolean;
}

/** Offers sign-in only on a phone where nobody is signed in, so the link never ends a session. */
export function ConsentLinkOutcome({ language, mayHaveParentAccount, ...content }: ConsentLinkOutcomeProps) {
  const { t } = useTranslation(['consent', 'common']);
  const [, setAppLanguage] = useLanguage();
  const isSignedOut = useOptionalAccount() === null;
  const doneAction = { label: t('common:actions.done'), onPress: navigateBack };
  useAnnouncement(content.title);

  function openSignIn(): void {
    setAppLanguage(language);
    router.replace('/sign-in');
  }

  if (!isSignedOut || !mayHaveParentAccount) return <StateView kind="empty" {...content} action={doneAction} />;
  return (
    <StateView
      kind="empty"
      {...content}
      action={{ label: t('link.signIn'), onPress: openSignIn }}
      secondaryAction={doneAction}
    >
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('link.signInHint')}
      </Text>
    </StateView>
  );
}
