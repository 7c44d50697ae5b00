import { router } from 'expo-router';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../account/list-section';
import { AppLockRow } from './app-lock-row';

export function PrivacySection() {
  const { t } = useTranslation('app-lock');
  return (
    <ListSection title={t('section')}>
      <AppLockRow />
      <ListRow title={t('devices.title')} icon={DevicesIcon} tint="study" onPress={() => router.push('/devices')} />
    </ListSection>
  );
}
