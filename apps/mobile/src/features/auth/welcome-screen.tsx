import { router, useFocusEffect } from 'expo-router';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionState } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import { MAX_FRAME_WIDTH } from '../../ui/app-frame';
import { Button } from '../../ui/button';
import { HeaderRow } from '../../ui/header-row';
import { PageHeading } from '../../ui/headings';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { OptionSheet } from '../../ui/option-sheet';
import { Scene } from '../../ui/scene';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { useAuthFlow } from './auth-flow';
import { LanguageChip } from './language-chip';
import { useAuthFlowLifetime } from './use-auth-flow-lifetime';

const ESTIMATED_CONTENT_HEIGHT = 158;
const ESTIMATED_ACTIONS_HEIGHT = 120;
const FOOTER_PADDING = spacing.sm + spacing.md;
/** Of the width, below the top inset. A lower scene would put its kite behind the help button. */
const MIN_SCENE_RATIO = 0.62;
/** Below this ratio of height to width, the welcome artwork loses its large kite. */
const MIN_WELCOME_SCENE_RATIO = 1.15;

/** On a shared phone, the next person must not create an account with an address that someone else verified. */
function clearSignUpToken() {
  useAuthFlow.setState({ signUpToken: null });
}

function clearDeletionMessageOnBlur() {
  return () => useAuthFlow.setState({ deletionMessage: null });
}

const openSignUp = () => router.push('/sign-up');
const openSignIn = () => router.push('/sign-in');

function Introduction() {
  const { t } = useTranslation('auth');
  const { script, isLargeText } = useTheme();
  const deletionMessage = useAuthFlow((flow) => flow.deletionMessage);
  useFocusEffect(clearDeletionMessageOnBlur);
  // Indic scripts have taller lines, and the large variant would take the space of the scene.
  const variant = script === 'latin' && !isLargeText ? 'displayLarge' : 'display';
  if (deletionMessage === null) {
    return <PageHeading variant={variant} title={t('welcome.title')} message={t('welcome.message')} />;
  }
  return (
    <>
      <PageHeading title={t('welcome.title')} />
      <Notice isAnnounced message={deletionMessage} />
    </>
  );
}

function IntroductionActions() {
  const { t } = useTranslation('auth');
  return (
    <>
      <Button label={t('welcome.start')} onPress={openSignUp} />
      <Button variant="link" label={t('welcome.signIn')} onPress={openSignIn} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('welcome.disclaimer')}
      </Text>
    </>
  );
}

function SessionEndedNotice() {
  const { t } = useTranslation('auth');
  return (
    <>
      <PageHeading title={t('sessionEnded.title')} message={t('sessionEnded.message')} />
      <Notice kind="success" icon={LockKeyIcon} message={t('sessionEnded.keptWriting')} />
    </>
  );
}

function SessionEndedActions() {
  const { t } = useTranslation('auth');
  return (
    <>
      <Button label={t('sessionEnded.signIn')} onPress={openSignIn} />
      <Button variant="link" label={t('sessionEnded.signUp')} onPress={openSignUp} />
    </>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation(['common', 'auth']);
  const [language, setLanguage] = useLanguage();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);
  const { width: windowWidth, height } = useWindowDimensions();
  const width = Math.min(windowWidth, MAX_FRAME_WIDTH);
  const insets = useSafeAreaInsets();
  const sessionState = useSessionState();
  const isSessionEnded = sessionState.status === 'signed_out' && sessionState.wasEndedByServer;
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  const [actionsHeight, setActionsHeight] = useState(ESTIMATED_ACTIONS_HEIGHT);
  const freeHeight = height - contentHeight - actionsHeight - FOOTER_PADDING - insets.bottom;
  const sceneHeight = Math.max(insets.top + width * MIN_SCENE_RATIO, freeHeight);
  useAuthFlowLifetime();
  useFocusEffect(clearSignUpToken);

  return (
    <Screen
      navigation="none"
      contentStyle={styles.screenContent}
      footer={
        <Column gap="xxs" onLayout={(event) => setActionsHeight(event.nativeEvent.layout.height)}>
          {isSessionEnded ? <SessionEndedActions /> : <IntroductionActions />}
        </Column>
      }
      hero={
        <Scene name={sceneHeight / width < MIN_WELCOME_SCENE_RATIO ? 'morning' : 'welcome'} height={sceneHeight}>
          <HeaderRow>
            <Text variant="heading" script="latin" maxScale={1} style={styles.appName}>
              {t('appName')}
            </Text>
          </HeaderRow>
          <Row style={styles.language}>
            <LanguageChip onPress={() => setIsLanguageSheetVisible(true)} />
          </Row>
        </Scene>
      }
    >
      <Column gap="md" onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)} style={styles.content}>
        {isSessionEnded ? <SessionEndedNotice /> : <Introduction />}
      </Column>
      <OptionSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
        title={t('auth:profile.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screenContent: { paddingTop: 0, paddingBottom: 0 },
  content: { paddingVertical: spacing.md },
  language: { marginTop: spacing.xs, marginLeft: layout.screenPadding },
  appName: { maxWidth: 120, fontSize: 17, lineHeight: 18 },
});
