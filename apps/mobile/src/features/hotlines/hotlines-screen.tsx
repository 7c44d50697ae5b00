import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../ui/headings';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select-field';
import { useCurrentCrisisMatch } from '../crisis/use-personal-help';
import { HotlineDirectory } from './hotline-directory';
import { useHotlineCountryChoice, useHotlines } from './use-hotlines';

export function HotlinesScreen() {
  const { t } = useTranslation('hotlines');
  const countryChoice = useHotlineCountryChoice();
  const hotlineList = useHotlines(useCurrentCrisisMatch()?.categories);
  const isWindowShort = useIsWindowShort();
  return (
    <Screen backgroundColor="crisisBackground">
      <PageHeading
        variant={isWindowShort ? 'title' : 'display'}
        title={t('heading')}
        message={isWindowShort ? undefined : t('intro')}
      />
      <SelectField {...countryChoice} />
      <HotlineDirectory {...hotlineList} />
    </Screen>
  );
}
