import { APP_NAME, type OpenConsentLink } from '@wellness/domain';
import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageHeading, SectionHeader } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { List, ListRow } from '../../ui/list-row';
import { StepIllustration } from '../auth/step-illustration';

const POINTS = [
  { key: 'visible', icon: EyeIcon, tint: 'study' },
  { key: 'hidden', icon: EyeSlashIcon, tint: 'breathing' },
  { key: 'withdraw', icon: ArrowCounterClockwiseIcon, tint: 'relaxation' },
] as const;

/** What a parent reads before deciding. */
export function ConsentDetails({ link: { childName: name, region } }: { link: OpenConsentLink }) {
  const { t } = useTranslation('consent-message');
  return (
    <>
      <StepIllustration artwork={artworks.mail} />
      <PageHeading
        align="center"
        title={t('request.title', { name })}
        message={t('approval.summary', { appName: APP_NAME })}
      />
      <List>
        {POINTS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`approval.points.${key}.title`, { name })}
            description={t(`approval.points.${key}.description`)}
          />
        ))}
      </List>
      <Card>
        <SectionHeader title={t(`approval.storage.title.${region}`)} />
        <IconLine icon={CloudIcon}>{t('approval.storage.server', { name })}</IconLine>
        <IconLine icon={DeviceMobileIcon}>{t('approval.storage.phone')}</IconLine>
        <Button
          variant="link"
          size="small"
          label={t('approval.storage.link')}
          onPress={() => router.push('/legal/privacy')}
        />
      </Card>
    </>
  );
}
