import { useMutation } from '@tanstack/react-query';
import { createCheckIn } from '@wellness/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../data/api/query-client';
import { useAccountServices, useServices } from '../../data/services-context';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import type { CheckInRecord, CheckInTarget, CompleteCheckInForm } from './check-in-form';
import { playSavedMoodAnimation } from './saved-mood-overlay';

export function useSaveCheckIn({ recordId, record }: CheckInTarget) {
  const { random } = useServices();
  const { recordStore } = useAccountServices();
  // One id for the life of the form, so that a double tap saves one record.
  const [id] = useState(() => recordId ?? random.generateId());
  return useMutation({
    mutationFn({ time, baseVersion, ...moodEntry }: CompleteCheckInForm) {
      const data = createCheckIn(moodEntry, record?.data);
      return Promise.resolve(recordStore.saveRecord({ type: 'check_in', id, data, baseVersion, ...time }));
    },
  });
}

export function useSaveConfirmation(characterSize: number) {
  const { t } = useTranslation('mood');
  const isOnline = useIsOnline();

  return function confirmSave({ id, data }: CheckInRecord, isNew: boolean): void {
    playHaptic('success');
    if (!isNew) return showToast({ message: t('saved.changedMessage') });
    playSavedMoodAnimation(data.moodEntry.mood, characterSize);
    showToast({
      kind: isOnline ? 'success' : 'offline',
      message: t(isOnline ? 'saved.message' : 'saved.offlineMessage'),
      action: { label: t('saved.view'), onPress: () => router.push({ pathname: '/book', params: { entryId: id } }) },
    });
  };
}
