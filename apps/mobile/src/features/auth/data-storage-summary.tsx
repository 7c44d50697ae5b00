import type { Region } from '@wellness/domain';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import type { Tint } from '../../ui/colors';
import { IconDiamond } from '../../ui/diamond';
import type { Icon } from '../../ui/icon';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface LocationCardProps {
  title: string;
  icon: Icon;
  tint: Tint;
  children: ReactNode;
}

function LocationCard({ title, icon, tint, children }: LocationCardProps) {
  return (
    <Card>
      <Row>
        <IconDiamond icon={icon} tint={tint} size={36} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

/** The text that DATA_CONSENT_VERSION identifies. A change of its meaning needs a new version. */
export function DataStorageSummary({ region }: { region: Region }) {
  const { t } = useTranslation('auth');
  return (
    <Column>
      <LocationCard title={t(`dataConsent.server.title.${region}`)} icon={CloudIcon} tint="relaxation">
        <IconLine icon={UserIcon}>{t('dataConsent.server.profile')}</IconLine>
        <IconLine icon={BookOpenIcon}>{t('dataConsent.server.records')}</IconLine>
        <IconLine icon={ChatTeardropIcon}>{t('dataConsent.server.chat')}</IconLine>
        <IconLine icon={LifebuoyIcon}>{t('dataConsent.server.safety')}</IconLine>
        <IconLine icon={LockKeyIcon}>{t('dataConsent.server.note')}</IconLine>
      </LocationCard>
      <LocationCard title={t('dataConsent.phone.title')} icon={DeviceMobileIcon} tint="breathing">
        <IconLine icon={HeartbeatIcon}>{t('dataConsent.phone.health')}</IconLine>
        <IconLine icon={PencilSimpleIcon}>{t('dataConsent.phone.drafts')}</IconLine>
      </LocationCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
