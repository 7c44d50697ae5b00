import { listHotlines, MINIMUM_AGE } from '@wellness/domain';
import { router } from 'expo-router';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../data/use-current-time';
import { artworks } from '../../ui/artworks';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select-field';
import { HotlineDirectory } from '../hotlines/hotline-directory';
import { useHotlineCountryChoice } from '../hotlines/use-hotlines';
import { StepIllustration } from './step-illustration';

/** The entered birth date is discarded, so the list is that of the oldest age below the minimum. */
const CHILD_AGE = MINIMUM_AGE - 1;

/** Follows a birth date below the minimum age. It never names that age. */
export function ChildHelplinesScreen() {
  const { t } = useTranslation('auth');
  const now = useCurrentTime();
  const countryChoice = useHotlineCountryChoice();
  return (
    <Screen navigation="close" onBack={() => router.dismissTo('/welcome')} backgroundColor="crisisBackground">
      <StepIllustration artwork={artworks.sunrise} />
      <PageHeading title={t('childHelplines.title')} message={t('childHelplines.message')} align="center" />
      <HotlineDirectory {...listHotlines({ countryCode: countryChoice.value, age: CHILD_AGE, now })} />
      <SelectField {...countryChoice} />
      <IconLine icon={LockKeyIcon}>{t('childHelplines.privacy')}</IconLine>
    </Screen>
  );
}
