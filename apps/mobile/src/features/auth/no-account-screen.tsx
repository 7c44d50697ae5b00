import { Redirect, router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountryCode } from '../../data/values/use-locale';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Illustration } from '../../ui/illustration';
import { insertEmailLineBreak } from '../../ui/line-breaks';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { useAuthFlow } from './auth-flow';
import globeSource from './globe.svg';
import { createProfileForm } from './profile-form';
import { useHasArtworkSpace } from './step-illustration';
import { useSignInCountry } from './use-sign-in-country';

const GLOBE_ARTWORK = { source: globeSource, aspectRatio: 200 / 160 };

export function NoAccountScreen() {
  const { t } = useTranslation(['auth', 'places']);
  const { sentCode, profileForm } = useAuthFlow();
  const deviceCountryCode = useCountryCode();
  const country = useSignInCountry();
  const { isLargeText } = useTheme();
  const artworkHeight = useHasArtworkSpace() ? 200 : 88;
  if (sentCode === null) return <Redirect href="/sign-in" />;

  function startSignUp() {
    useAuthFlow.setState({ profileForm: { ...(profileForm ?? createProfileForm(deviceCountryCode)), country } });
    router.push('/sign-up');
  }

  return (
    <Screen
      contentStyle={styles.content}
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
      {!isLargeText && <Illustration artwork={GLOBE_ARTWORK} width="100%" height={artworkHeight} />}
      <PageHeading title={t('noAccount.title')} message={t('noAccount.message')} align="center" />
      <Card>
        <IconLine icon={EnvelopeSimpleIcon}>{insertEmailLineBreak(sentCode.email)}</IconLine>
        <IconLine icon={MapPinIcon}>{t(`places:markets.${country}`)}</IconLine>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
