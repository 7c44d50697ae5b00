import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../ui/button';
import { ContentColumn } from '../../ui/layout';
import { useIsWindowShort } from '../../ui/progress-screen';
import { StateView } from '../../ui/state-view';
import { useTheme } from '../../ui/theme';
import { getFooterFadeStyle, spacing } from '../../ui/tokens';
import { HotlineCallButton } from '../hotlines/hotline-call-button';
import { HotlineCard } from '../hotlines/hotline-card';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  secondaryAction?: ButtonProps;
}

/** Fills its parent and pins a call button at every text size. Reads no storage and needs no navigator. */
export function FailureView({ onRetry, isRetrying, ...stateProps }: FailureViewProps) {
  const { t } = useTranslation(['crisis', 'common']);
  const { colors } = useTheme();
  const isWindowShort = useIsWindowShort();
  const retryAction = {
    label: t('common:actions.retry'),
    icon: ArrowClockwiseIcon,
    loading: isRetrying,
    onPress: onRetry,
  };

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <ContentColumn>
          <StateView
            kind="error"
            isCompact={isWindowShort}
            action={isWindowShort ? undefined : retryAction}
            {...stateProps}
          />
        </ContentColumn>
      </ScrollView>
      <ContentColumn style={[styles.footer, getFooterFadeStyle(colors.background)]}>
        {isWindowShort ? (
          <>
            <Button variant="secondary" {...retryAction} />
            <HotlineCallButton />
          </>
        ) : (
          <HotlineCard title={t('failure.helpTitle')} link={null} />
        )}
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingBottom: spacing.md },
});
