import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { HealthIconRow } from './health-icons';

export function HealthPremiumSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('health');

  function openPremium() {
    onClose();
    router.push('/premium');
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      header={<HealthIconRow />}
      title={t('premium.title')}
      message={t('premium.message')}
      footer={
        <>
          <Button label={t('premium.action')} onPress={openPremium} />
          <Button variant="secondary" label={t('premium.decline')} onPress={onClose} />
        </>
      }
    />
  );
}
