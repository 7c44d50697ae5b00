import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { HotlineCard } from '../hotlines/hotline-card';

export function PlanReadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['safety-plan', 'common']);
  return (
    <Screen backgroundColor="crisisBackground">
      <StateView
        kind="error"
        title={t('readFailed.title')}
        message={t('readFailed.message')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      >
        <HotlineCard title={t('hotlineTitle')} link={null} />
      </StateView>
    </Screen>
  );
}
