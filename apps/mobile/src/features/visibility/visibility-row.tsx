import { router } from 'expo-router';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';

export function VisibilityRow() {
  const { t } = useTranslation('visibility');
  return <ListRow icon={EyeIcon} tint="relaxation" title={t('title')} onPress={() => router.push('/visibility')} />;
}
