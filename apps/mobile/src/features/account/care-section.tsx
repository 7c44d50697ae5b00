import { router } from 'expo-router';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { ListSection } from './list-section';

export function CareSection() {
  const { t } = useTranslation(['account', 'data-export']);
  return (
    <ListSection title={t('care.title')}>
      <ListRow
        title={t('care.screenings')}
        icon={ClipboardTextIcon}
        tint="breathing"
        onPress={() => router.push('/screenings')}
      />
      <ListRow title={t('care.contacts')} icon={UsersIcon} tint="cbt" onPress={() => router.push('/contacts')} />
      <ListRow
        title={t('care.safetyPlan')}
        icon={ShieldCheckIcon}
        tint="grounding"
        onPress={() => router.push('/help/safety-plan')}
      />
      <ListRow
        title={t('data-export:summary.row')}
        icon={FileTextIcon}
        tint="relaxation"
        onPress={() => router.push('/summary')}
      />
    </ListSection>
  );
}
