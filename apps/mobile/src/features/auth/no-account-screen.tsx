import { Redirect, router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';
import { useCountryCode } from '../../data/values/use-locale';
import { Button } from '../../ui/button';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { useAuthFlow } from './auth-flow';
import globeSource from './globe.svg';
import { createProfileForm } from './profile-form';
import { useSignInCountry } from './use-sign-in-country';

const GLOBE_ARTWORK = { source: globeSource, aspectRatio: 200 / 160 };

export function NoAccountScreen() {
  const { t } = useTranslation(['auth', 'places']);
  const { sentCode, profileForm } = useAuthFlow();
  const deviceCountryCode = useCountryCode();
  const country = useSignInCountry();
  if (sentCode === null) return <Redirect href="/sign-in" />;

  function startSignUp() {
    useAuthFlow.setState({ profileForm: { ...(profileForm ?? createProfileForm(deviceCountryCode)), country } });
    router.push('/sign-up');
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('noAccount.create')} onPress={startSignUp} />
          <Button
            variant="secondary"
            label={t('noAccount.changeCountry')}
            onPress={() => router.dismissTo('/sign-in')}
          />
        </>
      }
    >
      <StateView kind="empty" artwork={GLOBE_ARTWORK} title={t('noAccount.title')} message={t('noAccount.message')}>
        <Column align="center">
          <IconLine icon={EnvelopeSimpleIcon}>{sentCode.email}</IconLine>
          <IconLine icon={MapPinIcon}>{t(`places:markets.${country}`)}</IconLine>
        </Column>
      </StateView>
    </Screen>
  );
}
