import type { Hotline } from '@wellness/domain';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, shapes, spacing } from '../../ui/tokens';
import { LaunchFailureCard } from './launch-failure-card';
import { useHotlineText } from './use-hotline-text';
import { getHotlineTarget, useLauncher } from './use-launcher';

const ICON_BY_CHANNEL = { call: PhoneIcon, text: ChatTextIcon, chat: ChatCircleDotsIcon };

/** The whole card calls, texts or opens the chat. */
export function HotlineRow({ hotline }: { hotline: Hotline }) {
  const { t } = useTranslation('hotlines');
  const { colors, iconScale, isLargeText } = useTheme();
  const { formatName, formatAddress, formatDetails } = useHotlineText();
  const { launchTarget, failedTarget } = useLauncher();
  const { channel, isOpen } = hotline;
  const ChannelIcon = ICON_BY_CHANNEL[channel];
  const actionColor = isOpen ? 'onCall' : 'textPrimary';
  const action = (
    <Row justify="center" style={[styles.action, { backgroundColor: isOpen ? colors.call : colors.overlay }]}>
      <ChannelIcon size={18 * iconScale} weight="fill" color={colors[actionColor]} />
      <Text variant="label" weight="bold" color={actionColor}>
        {t(`channels.${channel}`)}
      </Text>
    </Row>
  );

  return (
    <Column>
      <PressableCard color="surfaceRaised" label={null} onPress={() => launchTarget(getHotlineTarget(hotline))}>
        <Column gap="xs">
          <Row>
            <View style={styles.description}>
              <Text variant="heading">{formatName(hotline)}</Text>
              <Text variant="bodyStrong">{formatAddress(hotline)}</Text>
            </View>
            {!isLargeText && action}
          </Row>
          <Text variant="bodySmall" color="textSecondary">
            {formatDetails(hotline)}
          </Text>
        </Column>
        {isLargeText && action}
      </PressableCard>
      <LaunchFailureCard target={failedTarget} />
    </Column>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
  action: {
    ...shapes.button,
    minHeight: layout.minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
