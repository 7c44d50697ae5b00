import type { DeviceSession } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import { showToast } from '../../ui/toast';
import { useHotlineCountryChoice } from '../hotlines/use-hotlines';
import { useAuthFlow } from './auth-flow';

/** Returns a function that signs in to an existing account, and applies its language and country to the phone. */
export function useOpenSession(): (session: DeviceSession) => Promise<void> {
  const { t } = useTranslation('auth');
  const { sessionManager } = useServices();
  const [, setLanguage] = useLanguage();
  const { onChange: selectHotlineCountry } = useHotlineCountryChoice();
  const isSignUp = useAuthFlow((flow) => flow.hasDataConsent);

  return async (session) => {
    setLanguage(session.account.language);
    selectHotlineCountry(session.account.countryCode);
    await sessionManager.signIn(session);
    if (isSignUp) showToast({ kind: 'info', message: t('code.existingAccount') });
  };
}
