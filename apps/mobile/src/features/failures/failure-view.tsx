import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../ui/button';
import { StateView } from '../../ui/state-view';
import { HotlineCard } from '../hotlines/hotline-card';

interface FailureViewProps {
  cause: 'crash' | 'storage';
  onRetry: () => void;
  isRetrying?: boolean;
  secondaryAction?: ButtonProps;
  onOpenHotlines: () => void;
}

/** Reads no storage and needs no navigator. */
export function FailureView({ cause, onRetry, isRetrying, secondaryAction, onOpenHotlines }: FailureViewProps) {
  const { t } = useTranslation(['crisis', 'common', 'hotlines']);
  return (
    <StateView
      kind="error"
      title={t(`failure.${cause}Title`)}
      message={t(`failure.${cause}Message`)}
      action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, loading: isRetrying, onPress: onRetry }}
      secondaryAction={secondaryAction}
    >
      <HotlineCard
        title={t('failure.helpTitle')}
        message={t('failure.helpMessage')}
        link={{ label: t('hotlines:seeAll'), onPress: onOpenHotlines }}
      />
    </StateView>
  );
}
