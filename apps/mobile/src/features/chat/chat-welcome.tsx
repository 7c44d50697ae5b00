import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ExamIcon } from 'phosphor-react-native/src/icons/Exam';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableCard } from '../../ui/card';
import { PageHeading } from '../../ui/headings';
import { Column, Grid } from '../../ui/layout';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { AiDisclosure } from './ai-disclosure';
import { CompanionMark } from './companion-mark';

const STARTERS = [
  { name: 'exams', tint: 'study', StarterIcon: ExamIcon },
  { name: 'sleep', tint: 'relaxation', StarterIcon: MoonIcon },
  { name: 'friends', tint: 'cbt', StarterIcon: UsersIcon },
  { name: 'vent', tint: 'breathing', StarterIcon: ChatCircleIcon },
] as const;

export function ChatWelcome({ onSelectStarter }: { onSelectStarter: (text: string) => void }) {
  const { t } = useTranslation('chat');
  const { colors, script } = useTheme();
  const isWindowShort = useIsWindowShort();
  // Tamil's longer text needs the height of the mark to show every starter.
  const hasMark = !isWindowShort && script !== 'tamil';
  return (
    <>
      <AiDisclosure />
      <Column gap="md" align="center" justify="center" style={styles.grow}>
        {hasMark && <CompanionMark size={88} />}
        <PageHeading
          align="center"
          variant={isWindowShort ? 'title' : 'display'}
          title={t('welcome.title')}
          message={isWindowShort ? undefined : t('welcome.message')}
        />
      </Column>
      <Grid columnCount={2}>
        {STARTERS.map(({ name, tint, StarterIcon }) => (
          <PressableCard
            key={name}
            label={null}
            color={tint}
            onPress={() => onSelectStarter(t(`starters.${name}`))}
            style={styles.grow}
          >
            {!isWindowShort && <StarterIcon size={22} color={colors.textPrimary} />}
            <Text variant="label">{t(`starters.${name}`)}</Text>
          </PressableCard>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
