import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../ui/state-view';

interface ReadErrorViewProps {
  scope?: 'journal' | 'page';
  onRetry: () => void;
}

export function ReadErrorView({ scope = 'journal', onRetry }: ReadErrorViewProps) {
  const { t } = useTranslation(['journal', 'common']);
  return (
    <StateView
      kind="error"
      isCompact={scope === 'page'}
      title={t(`readError.${scope}.title`)}
      message={t(`readError.${scope}.message`)}
      action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: onRetry }}
    />
  );
}
