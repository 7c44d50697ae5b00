import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../../data/services-context';
import { getAudience } from '../../data/session/audience';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SharedJournalsRow } from '../premium/premium-rows';
import { PrivacySection } from '../app-lock/privacy-section';
import { LegalSection } from '../legal/legal-section';
import { AppearanceSection } from './appearance-section';
import { DataSection } from './data-section';
import { LocaleSection } from './locale-section';
import { ProfileCard } from './profile-card';
import { SignOutSheet } from './sign-out-sheet';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const audience = getAudience(useSessionState());
  const hasYouTab = audience === 'youth';
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      {(audience === 'parent' || audience === 'supporter') && <SharedJournalsRow />}
      <PrivacySection />
      <LocaleSection />
      <AppearanceSection />
      {!hasYouTab && <DataSection />}
      <LegalSection />
      <Button
        variant="secondary"
        label={t('signOut.action')}
        icon={SignOutIcon}
        onPress={() => setIsSignOutVisible(true)}
      />
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
