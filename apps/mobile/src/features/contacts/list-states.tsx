import type { UseQueryResult } from '@tanstack/react-query';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { SkeletonList } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { TWO_KITES_ARTWORK } from './two-kites-artwork';

export function NoContactsView() {
  const { t } = useTranslation('contacts');
  return (
    <StateView
      isCompact
      kind="empty"
      artwork={TWO_KITES_ARTWORK}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}

interface MissingListViewProps {
  query: UseQueryResult;
  errorTitle: string;
  /** For a screen that has no other content. */
  isFullScreen?: boolean;
  onRetry?: () => void;
  skeleton?: ReactNode;
}

/** The loading, offline or error view of a query that has no data. */
export function MissingListView({
  query,
  errorTitle,
  isFullScreen = false,
  onRetry = () => void query.refetch(),
  skeleton = <SkeletonList />,
}: MissingListViewProps) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  if (!query.isError) return skeleton;
  return (
    <StateView
      isCompact={!isFullScreen}
      kind={hasErrorCode(query.error, 'network_unavailable') ? 'offline' : 'error'}
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={{ icon: ArrowClockwiseIcon, label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
