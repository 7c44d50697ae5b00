import { isLocalDate } from '@wellness/domain';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/records/use-records';
import { useAccountValue } from '../../data/values/use-stored-value';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { motion } from '../../ui/tokens';
import { CheckInEditor } from './check-in-editor';
import { defineCheckInDraft } from './check-in-form';

/** The fade leaves the character in position for SavedMoodOverlay. */
const SCREEN_OPTIONS = { animation: 'fade', animationDuration: motion.durationMs.fast } as const;

export function CheckInScreen() {
  const { t } = useTranslation(['mood', 'common']);
  const { id = null, date = '' } = useLocalSearchParams<{ id?: string; date?: string }>();
  const { data: record, isError, retry } = useRecord('check_in', id);
  const [draft] = useAccountValue(defineCheckInDraft(id));

  if (isError) {
    return (
      <Screen navigation="close">
        <StateView
          kind="error"
          title={t('readFailed.title')}
          message={t('readFailed.message')}
          action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: retry }}
        />
      </Screen>
    );
  }

  if (id !== null && record === null && draft === null) {
    return (
      <Screen navigation="close">
        <StateView
          kind="empty"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: () => router.replace('/check-in') }}
        />
      </Screen>
    );
  }

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <CheckInEditor
        key={id}
        recordId={id}
        record={record}
        localDate={id === null && isLocalDate(date) ? date : null}
      />
    </>
  );
}
