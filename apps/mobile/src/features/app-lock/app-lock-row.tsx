import { router } from 'expo-router';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { ListRow } from '../../ui/list-row';

export function AppLockRow() {
  const { t } = useTranslation('app-lock');
  const hasPin = useAccount().pinId !== null;
  return (
    <ListRow
      title={t('title')}
      value={t(hasPin ? 'on' : 'off')}
      icon={LockKeyIcon}
      tint="breathing"
      onPress={() => router.push('/app-lock')}
    />
  );
}
