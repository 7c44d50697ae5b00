import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { FootprintsIcon } from 'phosphor-react-native/src/icons/Footprints';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { PageHeading, SectionHeader } from '../../ui/headings';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { HotlineCard } from '../hotlines/hotline-card';
import { ConversationOpeners } from './conversation-openers';
import { screeningArtworks } from './screening-artworks';

const TIPS = [
  { name: 'person', icon: HeartIcon, tint: 'cbt' },
  { name: 'moment', icon: FootprintsIcon, tint: 'grounding' },
  { name: 'amount', icon: ChatCircleIcon, tint: 'study' },
  { name: 'retry', icon: ArrowsClockwiseIcon, tint: 'relaxation' },
] as const;

export function TalkToSomeoneScreen() {
  const { t } = useTranslation('screenings');
  const isWindowShort = useIsWindowShort();
  return (
    <Screen title={t('talk.title')}>
      <Card>
        <Illustration artwork={screeningArtworks.twoCups} width="100%" height={isWindowShort ? 80 : 120} />
      </Card>
      <PageHeading
        variant={isWindowShort ? 'title' : 'display'}
        title={t('talk.heading')}
        message={t('talk.message')}
      />
      <ConversationOpeners />
      <Column gap="xxs">
        <SectionHeader title={t('talk.tipsTitle')} />
        <List>
          {TIPS.map(({ name, icon, tint }) => (
            <ListRow
              key={name}
              icon={icon}
              tint={tint}
              title={t(`talk.tips.${name}.title`)}
              description={t(`talk.tips.${name}.description`)}
            />
          ))}
        </List>
      </Column>
      <HotlineCard title={t('talk.helpTitle')} message={t('talk.helpMessage')} />
    </Screen>
  );
}
