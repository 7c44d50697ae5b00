import { GlobeHemisphereEastIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereEast';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { ListRow } from '../../ui/list-row';
import { LanguageRow } from './language-row';
import { ListSection } from './list-section';

export function LocaleSection() {
  const { t } = useTranslation('account');
  const { region } = useAccount();
  return (
    <ListSection title={t('locale.title')}>
      <LanguageRow />
      <ListRow
        title={t(`locale.region.${region}`)}
        description={t('locale.regionHint')}
        icon={GlobeHemisphereEastIcon}
        tint="grounding"
      />
    </ListSection>
  );
}
