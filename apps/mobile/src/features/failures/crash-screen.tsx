import { StatusBar } from 'expo-status-bar';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChipGroup } from '../../ui/chip';
import { HeaderRow } from '../../ui/header-row';
import { PageHeading, SectionHeader } from '../../ui/headings';
import { HelpButton } from '../../ui/help-button';
import { HeaderLeadingButton } from '../../ui/header-leading-button';
import { ContentColumn } from '../../ui/layout';
import { useIsWindowShort } from '../../ui/progress-screen';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { CallCard } from '../crisis/call-card';
import { useIsCallCardCompact } from '../crisis/use-is-call-card-compact';
import { HotlineDirectory } from '../hotlines/hotline-directory';
import { useHotlineCountryChoice, useHotlines, usePrimaryHotline } from '../hotlines/use-hotlines';
import { FailureView } from './failure-view';

function InlineHelp() {
  const { t } = useTranslation('crisis');
  const countryChoice = useHotlineCountryChoice();
  const hotlineList = useHotlines();
  const primaryHotline = usePrimaryHotline();
  const isCompact = useIsCallCardCompact(null);
  const isWindowShort = useIsWindowShort();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    // A new key resets the scroll position when the country changes.
    <ScrollView key={countryChoice.value} contentContainerStyle={{ paddingBottom: bottomInset }}>
      <ContentColumn style={styles.content}>
        <PageHeading variant={isWindowShort ? 'title' : 'display'} title={t('title')} />
        {!primaryHotline.isEmergency && <CallCard {...primaryHotline} isCompact={isCompact} />}
        <HotlineDirectory {...hotlineList} featuredPhoneNumber={primaryHotline.phoneNumber} />
        <SectionHeader title={t('changeCountry')} />
        <ChipGroup {...countryChoice} variant="suggestion" />
      </ContentColumn>
    </ScrollView>
  );
}

/** The navigator is unmounted after a crash, so this screen uses neither Screen nor Sheet and shows help itself. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['ui', 'crisis']);
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  return (
    <View style={[styles.screen, { backgroundColor: isHelpVisible ? colors.crisisBackground : colors.background }]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <HeaderRow>
        {isHelpVisible && (
          <HeaderLeadingButton icon={ArrowLeftIcon} label={t('back')} onPress={() => setIsHelpVisible(false)} />
        )}
      </HeaderRow>
      {isHelpVisible ? (
        <InlineHelp />
      ) : (
        <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
          <FailureView
            title={t('crisis:failure.crashTitle')}
            message={t('crisis:failure.crashMessage')}
            onRetry={onRetry}
          />
        </View>
      )}
      <HelpButton onPress={() => setIsHelpVisible(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.xl, paddingVertical: spacing.md },
});
