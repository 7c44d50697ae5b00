import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { FailureView } from '../failures/failure-view';

export function PlanReadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('safety-plan');
  return (
    <Screen isScrollable={false} isPadded={false}>
      <FailureView title={t('readFailed.title')} message={t('readFailed.message')} onRetry={onRetry} />
    </Screen>
  );
}
