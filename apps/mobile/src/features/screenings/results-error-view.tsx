import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../ui/state-view';

export function ResultsErrorView({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['screenings', 'common']);
  return (
    <StateView
      kind="error"
      title={t('history.errorTitle')}
      message={t('history.errorMessage')}
      action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: onRetry }}
    />
  );
}
