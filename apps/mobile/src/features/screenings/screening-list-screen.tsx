import { SCREENING_TOOLS, type ScreeningTool } from '@wellness/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccountValue } from '../../data/values/use-stored-value';
import { ArtworkTile } from '../../ui/artwork-tile';
import { Button } from '../../ui/button';
import { PageHeading, SectionHeader } from '../../ui/headings';
import { Column, Grid } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { INSTRUMENTS } from './instruments';
import { defineScreeningDraft } from './screening-draft';

function ScreeningTile({ tool, isWide }: { tool: ScreeningTool; isWide?: boolean }) {
  const { t } = useTranslation('screenings');
  const [draft] = useAccountValue(defineScreeningDraft(tool));
  const { name, minuteCount, artwork, color } = INSTRUMENTS[tool];
  return (
    <ArtworkTile
      caption={draft === null ? t('list.duration', { instrument: name, minuteCount }) : t('list.inProgress')}
      title={t(`tools.${tool}.title`)}
      summary={t(`tools.${tool}.summary`)}
      artwork={artwork}
      color={color}
      isWide={isWide}
      onPress={() => router.push(`/screenings/${tool}`)}
    />
  );
}

/** Shows no score, because someone else may be looking at the phone. */
export function ScreeningListScreen() {
  const { t } = useTranslation('screenings');
  // With large text, a header action wraps onto its own line, where it reads as the heading of the tiles.
  const { isLargeText } = useTheme();
  const historyAction = { label: t('history.title'), onPress: () => router.push('/screenings/history') };
  return (
    <Screen title={t('title')} hasPageHeading>
      <PageHeading title={t('list.heading')} message={t('list.message')} />
      <Column>
        <SectionHeader title={t('list.section')} action={isLargeText ? undefined : historyAction} />
        <Grid columnCount={2}>
          {SCREENING_TOOLS.filter((tool) => tool !== 'cssrs').map((tool) => (
            <ScreeningTile key={tool} tool={tool} />
          ))}
        </Grid>
        <ScreeningTile tool="cssrs" isWide />
      </Column>
      {isLargeText && <Button variant="secondary" {...historyAction} />}
    </Screen>
  );
}
