import { FLASHCARD_TOPICS, getAccountAge, getAgeGroup, listFlashcardDecks, type FlashcardDeck } from '@wellness/domain';
import { router } from 'expo-router';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { ArtworkTile } from '../../ui/artwork-tile';
import { PageHeading, SectionHeader } from '../../ui/headings';
import { Column, Grid } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { DECK_APPEARANCE } from './deck-appearance';
import { useSavedFlashcards } from './use-saved-flashcards';

const COLUMN_COUNT = 2;

function DeckTile({ deckId, isWide }: { deckId: FlashcardDeck['id']; isWide?: boolean }) {
  const { t } = useTranslation('flashcards');
  const { tint, artwork } = DECK_APPEARANCE[deckId];
  return (
    <ArtworkTile
      title={t(`decks.${deckId}.title`)}
      summary={t(`decks.${deckId}.summary`)}
      artwork={artwork}
      color={tint}
      isWide={isWide}
      onPress={() => router.push(`/flashcards/${deckId}`)}
    />
  );
}

/** With an odd number of decks, the first fills the width so that the grid has no empty cell. */
function DeckSection({ title, decks }: { title: string; decks: FlashcardDeck[] }) {
  const wideDeckCount = decks.length % COLUMN_COUNT;
  return (
    <Column>
      <SectionHeader title={title} />
      {decks.slice(0, wideDeckCount).map(({ id }) => (
        <DeckTile key={id} deckId={id} isWide />
      ))}
      <Grid columnCount={COLUMN_COUNT}>
        {decks.slice(wideDeckCount).map(({ id }) => (
          <DeckTile key={id} deckId={id} />
        ))}
      </Grid>
    </Column>
  );
}

export function DeckListScreen() {
  const { t } = useTranslation('flashcards');
  const age = getAccountAge(useAccount(), useCurrentTime());
  const decks = listFlashcardDecks(getAgeGroup(age));
  const savedCardCount = useSavedFlashcards().savedCards.length;

  return (
    <Screen title={t('title')} hasPageHeading>
      <Column>
        <PageHeading title={t('list.heading')} message={t('list.message')} />
        <ListRow
          icon={BookmarkSimpleIcon}
          tint="study"
          title={t('saved.title')}
          value={savedCardCount > 0 ? t('list.cardCount', { count: savedCardCount }) : undefined}
          onPress={() => router.push('/flashcards/saved')}
        />
      </Column>
      {FLASHCARD_TOPICS.map((topic) => (
        <DeckSection
          key={topic}
          title={t(`topics.${topic}.name`)}
          decks={decks.filter((deck) => deck.topic === topic)}
        />
      ))}
    </Screen>
  );
}
