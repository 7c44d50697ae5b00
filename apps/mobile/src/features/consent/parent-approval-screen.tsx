import type { Script } from '@wellness/domain';
import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { HeaderLeadingButton } from '../../ui/header-leading-button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { DataSection } from '../account/data-section';
import { SignOutSheet } from '../account/sign-out-sheet';
import { SignUpProgress } from '../auth/sign-up-progress';
import { MissingListView } from '../contacts/list-states';
import { HotlineCallButton } from '../hotlines/hotline-call-button';
import { HotlineCard } from '../hotlines/hotline-card';
import { RequestStatus, RequestStatusSkeleton } from './request-status';
import { useConsentOverview } from './use-consent';

const HOTLINE_CARD_MIN_WINDOW_HEIGHT = 800;
const COMPACT_SCRIPTS: Script[] = ['latin', 'devanagari'];

/** True where the call button of a HotlineCard below the request status would need a scroll. */
function useIsCallButtonPinned(): boolean {
  const { isLargeText, script } = useTheme();
  const { height } = useWindowDimensions();
  return height < HOTLINE_CARD_MIN_WINDOW_HEIGHT || isLargeText || !COMPACT_SCRIPTS.includes(script);
}

/** The start screen of an account in the state pending_consent. */
export function ParentApprovalScreen() {
  const { t } = useTranslation(['consent', 'account', 'hotlines']);
  const { formatDate } = useFormatters();
  const isCallButtonPinned = useIsCallButtonPinned();
  const query = useConsentOverview();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const { request = null, purgeAt = null } = query.data ?? {};
  const status = request?.status ?? 'none';

  function renderStatus() {
    // An approved status here was cached before consent was revoked.
    if (query.data === undefined || status === 'approved') {
      return query.isError ? <MissingListView query={query} errorTitle={t('loadFailed')} /> : <RequestStatusSkeleton />;
    }
    return (
      <>
        {query.isError && <Notice icon={CloudSlashIcon} message={t('outdated')} />}
        <RequestStatus status={status} request={request} />
      </>
    );
  }

  return (
    <Screen
      navigation="none"
      headerLeading={
        <>
          <HeaderLeadingButton
            icon={GearSixIcon}
            label={t('account:settings.title')}
            onPress={() => router.push('/settings')}
          />
          {purgeAt !== null && <SignUpProgress stepName="code" />}
        </>
      }
      footer={isCallButtonPinned && <HotlineCallButton />}
    >
      {renderStatus()}
      {isCallButtonPinned ? (
        <Notice
          kind="success"
          icon={LifebuoyIcon}
          title={t('help.title')}
          message={t('help.message')}
          action={{ label: t('hotlines:seeAll'), onPress: () => router.push('/help/hotlines') }}
        />
      ) : (
        <HotlineCard title={t('help.title')} message={t('help.message')} />
      )}
      <DataSection />
      {purgeAt !== null && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('purge', { date: formatDate(purgeAt, 'dayMonth') })}
        </Text>
      )}
      <Button variant="link" label={t('account:signOut.action')} onPress={() => setIsSignOutVisible(true)} />
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
