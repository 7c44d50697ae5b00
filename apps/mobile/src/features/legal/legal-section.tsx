import { LEGAL_PAGE_NAMES } from '@wellness/domain';
import { router } from 'expo-router';
import { HandshakeIcon } from 'phosphor-react-native/src/icons/Handshake';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { ListSection } from '../account/list-section';

const APPEARANCE_BY_PAGE = {
  privacy: { icon: ShieldCheckIcon, tint: 'breathing' },
  terms: { icon: HandshakeIcon, tint: 'study' },
  'crisis-protocol': { icon: LifebuoyIcon, tint: 'cbt' },
  licenses: { icon: ScrollIcon, tint: 'relaxation' },
} as const;

export function LegalSection() {
  const { t } = useTranslation(['legal', 'legal-notices']);
  return (
    <Column>
      <ListSection title={t('section')}>
        {LEGAL_PAGE_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`legal-notices:${name}.title`)}
            {...APPEARANCE_BY_PAGE[name]}
            onPress={() => router.push(`/legal/${name}`)}
          />
        ))}
      </ListSection>
      <Text variant="bodySmall" color="textSecondary">
        {t('disclaimer')}
      </Text>
    </Column>
  );
}
