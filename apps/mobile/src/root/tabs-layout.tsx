import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { SavedMoodOverlay } from '../features/mood/saved-mood-overlay';
import { TabBar } from '../ui/tab-bar';
import { useTheme } from '../ui/theme';

export function TabsLayout() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" options={{ title: t('tabs.home') }} />
        <Tabs.Screen name="chat" options={{ title: t('tabs.chat') }} />
        <Tabs.Screen name="journal" options={{ title: t('tabs.journal') }} />
        <Tabs.Screen name="exercises" options={{ title: t('tabs.exercises') }} />
        <Tabs.Screen name="you" options={{ title: t('tabs.you') }} />
      </Tabs>
      <SavedMoodOverlay />
    </>
  );
}
