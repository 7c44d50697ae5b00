import type { CrisisMatch } from '@wellness/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { OptionSheet } from '../../ui/option-sheet';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { hideToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { AlertPanel } from '../contacts/alert-panel';
import { useHotlineCountryChoice, usePrimaryHotline } from '../hotlines/use-hotlines';
import { CallSection } from './call-section';
import { HelpOptions, PersonalHelpOptions } from './help-options';
import { isMedicalEmergency, MedicalEmergencySection } from './medical-emergency-section';
import { useIsCallCardCompact } from './use-is-call-card-compact';
import { useCanShowAlerts, useCanShowPersonalHelp, useCurrentCrisisMatch } from './use-personal-help';

function getMessageKey(match: CrisisMatch | null, areHotlinesClosed: boolean) {
  if (isMedicalEmergency(match)) return 'messageInEmergency';
  return areHotlinesClosed ? 'messageWhenClosed' : 'message';
}

export function CrisisScreen() {
  const { t } = useTranslation('crisis');
  const match = useCurrentCrisisMatch();
  const canShowPersonalHelp = useCanShowPersonalHelp();
  const canShowAlerts = useCanShowAlerts();
  const { label: countryLabel, ...countryChoice } = useHotlineCountryChoice();
  const [isCountrySheetVisible, setIsCountrySheetVisible] = useState(false);
  const isWindowShort = useIsWindowShort();
  const isCompact = useIsCallCardCompact(match);
  const message = t(getMessageKey(match, usePrimaryHotline(match?.categories).isEmergency));
  const Section = isMedicalEmergency(match) ? MedicalEmergencySection : CallSection;
  useAnnouncement(`${t('title')}\n${message}`);

  // The toast of the save that led here would cover the emergency number.
  useEffect(hideToast, []);

  return (
    <Screen navigation="close" backgroundColor="crisisBackground">
      <PageHeading
        variant={isWindowShort ? 'title' : 'display'}
        title={t('title')}
        message={isCompact ? undefined : message}
      />
      <Column>
        <Section
          key={countryChoice.value}
          match={match}
          isCompact={isCompact}
          alerts={canShowAlerts && <AlertPanel match={match} />}
          message={
            <Text variant="bodySmall" color="textSecondary" style={styles.message}>
              {message}
            </Text>
          }
        />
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
  message: { marginTop: spacing.xs },
  footnote: { marginTop: 'auto' },
});
