import { ADULT_AGE, calculateAge, MINIMUM_AGE, REGION_BY_COUNTRY } from '@wellness/domain';
import { Redirect, router } from 'expo-router';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/use-current-time';
import { useCountryCode, useLanguage } from '../../data/values/use-locale';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { FieldError } from '../../ui/field-frame';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { DisplayNameField } from '../account/display-name-field';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { useHotlineCountryChoice } from '../hotlines/use-hotlines';
import { resetAuthFlow, useAuthFlow } from './auth-flow';
import { BirthDateFields, ResidenceFields } from './profile-fields';
import { createProfileForm, findCountryCode, parseProfileForm, type ProfileForm } from './profile-form';
import { SignUpProgress } from './sign-up-progress';
import { useSignUpBlock } from './use-sign-up-block';

export function ProfileScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const today = useToday();
  const deviceCountryCode = useCountryCode();
  const [language, setLanguage] = useLanguage();
  const { isSignUpBlocked, blockSignUp } = useSignUpBlock();
  const { onChange: selectHotlineCountry } = useHotlineCountryChoice();
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const form = useAuthFlow((flow) => flow.profileForm) ?? createProfileForm(deviceCountryCode);
  const profile = parseProfileForm(form, today);

  function changeForm(changes: Partial<ProfileForm>) {
    const profileForm = { ...form, ...changes };
    const countryCode = findCountryCode(profileForm);
    useAuthFlow.setState({ profileForm });
    // A phone's region setting is often not where its user lives.
    if (countryCode !== null) selectHotlineCountry(countryCode);
  }

  function submitForm() {
    if (profile === null) {
      setShouldShowErrors(true);
    } else if (calculateAge(profile, today) < MINIMUM_AGE) {
      resetAuthFlow();
      blockSignUp();
    } else {
      const hasRoleChoice = useAuthFlow.getState().joinToken !== null && calculateAge(profile, today) >= ADULT_AGE;
      useAuthFlow.setState({ profile, role: 'youth', hasDataConsent: false });
      router.push(hasRoleChoice ? '/role' : '/data-consent');
    }
  }

  if (isSignUpBlocked) return <Redirect href="/child-helplines" />;

  return (
    <Screen
      headerLeading={<SignUpProgress stepName="profile" />}
      contentStyle={styles.content}
      footer={
        <>
          {shouldShowErrors && profile === null && <FieldError message={t('profile.incomplete')} align="center" />}
          <Button label={t('common:actions.continue')} onPress={submitForm} />
        </>
      }
    >
      <PageHeading title={t('profile.title')} message={t('profile.message')} />
      <DisplayNameField
        value={form.displayName}
        onChangeText={(displayName) => changeForm({ displayName })}
        shouldShowError={shouldShowErrors}
      />
      <BirthDateFields form={form} onChange={changeForm} shouldShowErrors={shouldShowErrors} />
      <ResidenceFields form={form} onChange={changeForm} shouldShowErrors={shouldShowErrors} />
      <Column>
        <Text variant="label">{t('profile.language')}</Text>
        <ChipGroup label={t('profile.language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      </Column>
      <Notice kind="success" icon={LockKeyIcon} message={t(`profile.storage.${REGION_BY_COUNTRY[form.country]}`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
