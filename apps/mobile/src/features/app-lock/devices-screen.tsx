import { useMutation, useQuery } from '@tanstack/react-query';
import type { SignedInDevice } from '@wellness/domain';
import { router } from 'expo-router';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useAccountServices } from '../../data/services-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { showToast } from '../../ui/toast';
import { SignOutSheet } from '../account/sign-out-sheet';
import { MissingListView } from '../contacts/list-states';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { DeviceCard } from './device-card';

const CARD_HEIGHT = 150;

function useDevices() {
  const { apiClient } = useAccountServices();
  return useQuery({
    queryKey: ['devices'],
    queryFn: () => apiClient.request('GET /v1/devices'),
    select: ({ devices }) => [...devices].sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent)),
  });
}

function RemoteSignOutSheet({ device: { id, name }, onClose }: { device: SignedInDevice; onClose: () => void }) {
  const { t } = useTranslation('app-lock');
  const getErrorMessage = useErrorMessage();
  const { apiClient } = useAccountServices();
  const { refetch } = useDevices();
  const {
    mutate: signOutDevice,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => apiClient.request('DELETE /v1/devices/:deviceId', { params: { deviceId: id } }),
    async onSuccess() {
      await refetch();
      onClose();
      showToast({ message: t('devices.signedOut', { name }) });
    },
  });

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t('devices.confirmTitle', { name })}
      message={t('devices.confirmMessage')}
      confirmLabel={t('devices.signOut')}
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => signOutDevice()}
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('app-lock');
  const hasPin = useAccount().pinId !== null;
  const query = useDevices();
  const refreshProps = usePullToRefresh();
  const [selectedDevice, setSelectedDevice] = useState<SignedInDevice | null>(null);
  const closeSheet = () => setSelectedDevice(null);

  if (query.isLoadingError) {
    return (
      <Screen title={t('devices.title')}>
        <MissingListView isFullScreen query={query} errorTitle={t('devices.loadFailed')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('devices.title')} hasPageHeading {...refreshProps}>
      <PageHeading
        title={t('devices.heading')}
        message={t(query.data?.length === 1 ? 'devices.onlyDevice' : 'devices.message')}
      />
      {query.data === undefined ? (
        <SkeletonGroup>
          <Skeleton height={CARD_HEIGHT} />
          <Skeleton height={CARD_HEIGHT} />
        </SkeletonGroup>
      ) : (
        <Column>
          {query.data.map((device) => (
            <DeviceCard key={device.id} device={device} onSignOut={() => setSelectedDevice(device)} />
          ))}
        </Column>
      )}
      {!hasPin && query.data && (
        <Notice
          icon={LockKeyIcon}
          message={t('devices.noPin')}
          action={{ label: t('introduction.start'), onPress: () => router.push('/app-lock') }}
        />
      )}
      <SignOutSheet isVisible={selectedDevice?.isCurrent === true} onClose={closeSheet} />
      {selectedDevice?.isCurrent === false && <RemoteSignOutSheet device={selectedDevice} onClose={closeSheet} />}
    </Screen>
  );
}
