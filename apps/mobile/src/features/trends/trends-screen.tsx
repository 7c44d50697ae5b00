import { TREND_DAY_COUNTS, type TrendDayCount } from '@wellness/domain';
import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import type { RecordStore } from '../../data/records/record-store';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useToday } from '../../data/use-current-time';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Segments } from '../../ui/segments';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { useIsFirstSyncPending } from '../home/use-is-first-sync-pending';
import { useEntitlements, useEntitlementStatus } from '../premium/use-entitlements';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { TrendCharts } from './trend-charts';
import { readTrendHistory, TREND_RECORD_TYPES } from './trend-history';
import { TrendsPaywall } from './trends-paywall';

const DEFAULT_DAY_COUNT = 30;

function TrendsSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="xl">
        <Skeleton height={44} />
        <Skeleton height={56} width="75%" />
        <Skeleton height={184} />
        <Skeleton height={240} />
      </Column>
    </SkeletonGroup>
  );
}

interface TrendsErrorProps {
  isOffline?: boolean;
  onRetry: () => void;
}

function TrendsError({ isOffline = false, onRetry }: TrendsErrorProps) {
  const { t } = useTranslation(['trends', 'common']);
  return (
    <StateView
      kind={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'error.offlineTitle' : 'error.title')}
      message={t(isOffline ? 'common:errors.network_unavailable' : 'error.message')}
      action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: onRetry }}
      secondaryAction={{ label: t('error.home'), onPress: () => router.dismissTo('/') }}
    />
  );
}

function PremiumTrends() {
  const { t } = useTranslation('trends');
  const today = useToday();
  const isFirstSyncPending = useIsFirstSyncPending();
  const [dayCount, setDayCount] = useState<TrendDayCount>(DEFAULT_DAY_COUNT);
  const readHistory = useCallback((store: RecordStore) => readTrendHistory(store, today), [today]);
  const { data: history, isError, retry } = useRecordQuery(TREND_RECORD_TYPES, readHistory);

  if (isError) return <TrendsError onRetry={retry} />;
  if (isFirstSyncPending) return <TrendsSkeleton />;
  return (
    <>
      <Segments
        label={t('range.label')}
        options={TREND_DAY_COUNTS.map((value) => ({ value, label: t('range.option', { dayCount: value }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <TrendCharts history={history} dayCount={dayCount} />
    </>
  );
}

function TrendsContent() {
  const { hasPremium, isLoading } = useEntitlements();
  const { data: entitlementStatus, error, refetch } = useEntitlementStatus();

  if (hasPremium) return <PremiumTrends />;
  if (isLoading) return <TrendsSkeleton />;
  // The plan is unknown, and a paywall would be wrong for a subscriber.
  if (entitlementStatus === undefined) {
    const isOffline = hasErrorCode(error, 'network_unavailable');
    return <TrendsError isOffline={isOffline} onRetry={() => void refetch()} />;
  }
  return <TrendsPaywall />;
}

export function TrendsScreen() {
  const { t } = useTranslation('trends');
  const refreshProps = usePullToRefresh();
  return (
    <Screen title={t('title')} {...refreshProps}>
      <TrendsContent />
    </Screen>
  );
}
