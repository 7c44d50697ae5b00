import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';

export function NotFoundScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <StateView
        kind="error"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
