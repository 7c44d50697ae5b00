import type { CrisisCategory } from '@wellness/domain';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Diamond } from '../../ui/diamond';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useIsWindowShort } from '../../ui/progress-screen';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { LaunchFailureCard } from '../hotlines/launch-failure-card';
import { usePrimaryHotline } from '../hotlines/use-hotlines';
import { useLauncher } from '../hotlines/use-launcher';
import { DockedBannerFrame } from './docked-banner-frame';

interface CompactBannerProps {
  categories: readonly CrisisCategory[];
  /** The editor's cards are wider than those of other screens. */
  isInEditor: boolean;
  onDismiss: () => void;
}

/** One row that dials the primary hotline. */
export function CompactBanner({ categories, isInEditor, onDismiss }: CompactBannerProps) {
  const { t } = useTranslation(['hotlines', 'ui']);
  const { name, phoneNumber, isEmergency } = usePrimaryHotline(categories);
  const { dialNumber, failedTarget } = useLauncher();
  const { colors, isLargeText } = useTheme();
  const isWindowShort = useIsWindowShort();

  return (
    <DockedBannerFrame style={isInEditor && styles.editorWidth}>
      <Card color="successContainer" style={styles.card}>
        <View style={styles.row}>
          <ListRow
            leading={
              !isLargeText && (
                <Diamond size={40} color="call">
                  <PhoneIcon size={20} weight="fill" color={colors.onCall} />
                </Diamond>
              )
            }
            title={t('callHotline', { name, number: phoneNumber })}
            description={isWindowShort || isEmergency ? undefined : t('heading')}
            trailing={null}
            onPress={() => dialNumber(phoneNumber)}
          />
        </View>
        <IconButton variant="plain" icon={XIcon} label={t('ui:dismiss')} onPress={onDismiss} />
      </Card>
      <LaunchFailureCard target={failedTarget} />
    </DockedBannerFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingLeft: spacing.md },
  row: { flex: 1 },
  editorWidth: { marginHorizontal: -spacing.xs },
});
