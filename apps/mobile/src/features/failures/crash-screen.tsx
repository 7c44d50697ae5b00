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
import { IconButton } from '../../ui/icon-button';
import { ContentColumn } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { HotlineDirectory } from '../hotlines/hotline-directory';
import { useHotlineCountryChoice, useHotlines } from '../hotlines/use-hotlines';
import { FailureView } from './failure-view';

function InlineHelp() {
  const { t } = useTranslation(['crisis', 'places']);
  const countryChoice = useHotlineCountryChoice();
  const hotlineList = useHotlines();
  return (
    <>
      <PageHeading title={t('title')} message={t(`places:countries.${countryChoice.value}`)} />
      <HotlineDirectory {...hotlineList} />
      <SectionHeader title={t('changeCountry')} />
      <ChipGroup {...countryChoice} />
    </>
  );
}

/** The navigator is unmounted after a crash, so this screen uses neither Screen nor Sheet and shows help itself. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('ui');
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { value: countryCode } = useHotlineCountryChoice();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const showHelp = () => setIsHelpVisible(true);

  return (
    <View style={[styles.screen, { backgroundColor: isHelpVisible ? colors.crisisBackground : colors.background }]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <HeaderRow>
        {isHelpVisible && <IconButton icon={ArrowLeftIcon} label={t('back')} onPress={() => setIsHelpVisible(false)} />}
      </HeaderRow>
      {/* A new key resets the scroll position when the content changes. */}
      <ScrollView key={`${isHelpVisible}/${countryCode}`} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <ContentColumn style={styles.content}>
          {isHelpVisible ? <InlineHelp /> : <FailureView cause="crash" onRetry={onRetry} onOpenHotlines={showHelp} />}
        </ContentColumn>
      </ScrollView>
      <HelpButton onPress={showHelp} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.xl, paddingVertical: spacing.md },
});
