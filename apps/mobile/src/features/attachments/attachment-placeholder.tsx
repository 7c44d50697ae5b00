import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { AttachmentFailure } from './attachment-failure';

export const PLACEHOLDER_MIN_HEIGHT = 120;

const ICON_BY_FAILURE = {
  offline: CloudSlashIcon,
  notUploaded: CloudArrowUpIcon,
  corrupt: ImageBrokenIcon,
  unknown: ArrowClockwiseIcon,
};

interface AttachmentPlaceholderProps {
  kind?: 'photo' | 'drawing';
  /** Null while loading. */
  failure: AttachmentFailure | null;
  /** Omits the explanation, for a thumbnail. */
  isCompact?: boolean;
}

/** Rendered instead of a photo or drawing that cannot be shown yet. */
export function AttachmentPlaceholder({ kind = 'photo', failure, isCompact = false }: AttachmentPlaceholderProps) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const FailureIcon = failure && ICON_BY_FAILURE[failure];
  return (
    <View style={[styles.placeholder, { backgroundColor: colors.surface }]}>
      {FailureIcon ? (
        <FailureIcon size={24} color={colors.textSecondary} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} />
      )}
      {failure !== null && !isCompact && (
        <View>
          <Text variant="label" align="center">
            {t(`${kind}.name`)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t(`failures.${failure}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
});
