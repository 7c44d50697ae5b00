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
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import type { Tint } from '../../ui/colors';
import { IconDiamond } from '../../ui/diamond';
import type { Icon } from '../../ui/icon';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const DIAMOND_SIZE = 36;

interface LocationCardProps {
  title: string;
  icon: Icon;
  tint: Tint;
  lines: { icon: Icon; text: string }[];
}

function LocationCard({ title, icon, tint, lines }: LocationCardProps) {
  return (
    <Card>
      <Row>
        <IconDiamond icon={icon} tint={tint} size={DIAMOND_SIZE} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      {lines.map((line) => (
        <IconLine key={line.text} icon={line.icon} iconColumnWidth={DIAMOND_SIZE}>
          {line.text}
        </IconLine>
      ))}
    </Card>
  );
}

/** The text that DATA_CONSENT_VERSION identifies. A change of its meaning needs a new version. */
export function DataStorageSummary({ region }: { region: Region }) {
  const { t } = useTranslation('auth');
  return (
    <Column>
      <LocationCard
        title={t(`dataConsent.server.title.${region}`)}
        icon={CloudIcon}
        tint="relaxation"
        lines={[
          { icon: UserIcon, text: t('dataConsent.server.profile') },
          { icon: BookOpenIcon, text: t('dataConsent.server.records') },
          { icon: ChatTeardropIcon, text: t('dataConsent.server.chat') },
          { icon: LifebuoyIcon, text: t('dataConsent.server.safety') },
          { icon: LockKeyIcon, text: t('dataConsent.server.note') },
        ]}
      />
      <LocationCard
        title={t('dataConsent.phone.title')}
        icon={DeviceMobileIcon}
        tint="breathing"
        lines={[
          { icon: HeartbeatIcon, text: t('dataConsent.phone.health') },
          { icon: PencilSimpleIcon, text: t('dataConsent.phone.drafts') },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
