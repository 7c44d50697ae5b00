import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { ListRow } from '../../ui/list-row';
import { PremiumRow } from '../premium/premium-rows';
import { AppLockRow } from '../app-lock/app-lock-row';
import { LanguageRow } from './language-row';
import { ListSection } from './list-section';

export function AccountSection() {
  const { t } = useTranslation('account');
  const { region } = useAccount();
  return (
    <ListSection title={t(`account.title.${region}`)}>
      <LanguageRow />
      <AppLockRow />
      <PremiumRow />
      <ListRow
        title={t('settings.title')}
        description={t('settings.summary')}
        icon={GearSixIcon}
        tint="grounding"
        onPress={() => router.push('/settings')}
      />
    </ListSection>
  );
}
