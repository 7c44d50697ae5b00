import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { OptionSheet } from '../../ui/option-sheet';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { hideToast } from '../../ui/toast';
import { AlertPanel } from '../contacts/alert-panel';
import { useHotlineCountryChoice, usePrimaryHotline } from '../hotlines/use-hotlines';
import { CallSection } from './call-section';
import { HelpOptions, PersonalHelpOptions } from './help-options';
import { useCanShowAlerts, useCanShowPersonalHelp, useLatestCrisisMatch } from './use-personal-help';

export function CrisisScreen() {
  const { t } = useTranslation('crisis');
  const match = useLatestCrisisMatch();
  const canShowPersonalHelp = useCanShowPersonalHelp();
  const canShowAlerts = useCanShowAlerts();
  const { isEmergency: areHotlinesClosed } = usePrimaryHotline(match?.categories);
  const { label: countryLabel, ...countryChoice } = useHotlineCountryChoice();
  const [isCountrySheetVisible, setIsCountrySheetVisible] = useState(false);
  const message = t(areHotlinesClosed ? 'messageWhenClosed' : 'message');
  useAnnouncement(`${t('title')}\n${message}`);

  // The toast of the save that led here would cover the emergency number.
  useEffect(hideToast, []);

  // Alerts from earlier must not push the call button down.
  const alertPanel = canShowAlerts && <AlertPanel match={match} />;

  return (
    <Screen navigation="close" backgroundColor="crisisBackground">
      <PageHeading title={t('title')} message={message} />
      <Column>
        {match !== null && alertPanel}
        <CallSection key={countryChoice.value} match={match} />
        {match === null && alertPanel}
        {canShowPersonalHelp ? <PersonalHelpOptions match={match} /> : <HelpOptions match={match} />}
      </Column>
      <Column gap="xxs" style={styles.footnote}>
        <Button variant="link" size="small" label={t('changeCountry')} onPress={() => setIsCountrySheetVisible(true)} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('footnote')}
        </Text>
      </Column>
      <OptionSheet
        {...countryChoice}
        title={countryLabel}
        isVisible={isCountrySheetVisible}
        onClose={() => setIsCountrySheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 'auto' },
});
