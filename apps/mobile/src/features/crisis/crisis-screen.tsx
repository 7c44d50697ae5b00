import type { CrisisMatch } from '@wellness/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { OptionSheet } from '../../ui/option-sheet';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { hideToast } from '../../ui/toast';
import { AlertPanel } from '../contacts/alert-panel';
import { useHotlineCountryChoice, usePrimaryHotline } from '../hotlines/use-hotlines';
import { CallSection } from './call-section';
import { HelpOptions, PersonalHelpOptions } from './help-options';
import { isMedicalEmergency, MedicalEmergencySection } from './medical-emergency-section';
import { useCanShowAlerts, useCanShowPersonalHelp, useCurrentCrisisMatch } from './use-personal-help';

/** Below this window height, at a font scale of 1, the full heading would push the call button out of view. */
const FULL_HEADING_MIN_HEIGHT = 640;

function getMessageKey(match: CrisisMatch | null, areHotlinesClosed: boolean) {
  if (isMedicalEmergency(match)) return 'messageInEmergency';
  return areHotlinesClosed ? 'messageWhenClosed' : 'message';
}

function CrisisHeading({ match }: { match: CrisisMatch | null }) {
  const { t } = useTranslation('crisis');
  const { fontScale } = useTheme();
  const isCompact = useWindowDimensions().height / fontScale < FULL_HEADING_MIN_HEIGHT;
  const messageKey = getMessageKey(match, usePrimaryHotline(match?.categories).isEmergency);
  // The other messages explain why the emergency number comes first.
  const isMessageHidden = isCompact && match !== null && messageKey === 'message';
  useAnnouncement(`${t('title')}\n${t(messageKey)}`);

  return (
    <PageHeading
      variant={isCompact ? 'title' : 'display'}
      title={t('title')}
      message={isMessageHidden ? undefined : t(messageKey)}
    />
  );
}

export function CrisisScreen() {
  const { t } = useTranslation('crisis');
  const match = useCurrentCrisisMatch();
  const canShowPersonalHelp = useCanShowPersonalHelp();
  const canShowAlerts = useCanShowAlerts();
  const { label: countryLabel, ...countryChoice } = useHotlineCountryChoice();
  const [isCountrySheetVisible, setIsCountrySheetVisible] = useState(false);

  // The toast of the save that led here would cover the emergency number.
  useEffect(hideToast, []);

  // Alerts from earlier must not push the call button down.
  const alertPanel = canShowAlerts && <AlertPanel match={match} />;

  return (
    <Screen navigation="close" backgroundColor="crisisBackground">
      <CrisisHeading match={match} />
      <Column>
        {match !== null && alertPanel}
        {isMedicalEmergency(match) ? (
          <MedicalEmergencySection />
        ) : (
          <CallSection key={countryChoice.value} match={match} />
        )}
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
