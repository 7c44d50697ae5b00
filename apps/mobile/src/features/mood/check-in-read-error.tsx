import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../ui/state-view';

export function CheckInReadError({ onRetry, isCompact }: { onRetry: () => void; isCompact?: boolean }) {
  const { t } = useTranslation(['mood', 'common']);
  return (
    <StateView
      kind="error"
      isCompact={isCompact}
      title={t('readFailed.title')}
      message={t('readFailed.message')}
      action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: onRetry }}
    />
  );
}
