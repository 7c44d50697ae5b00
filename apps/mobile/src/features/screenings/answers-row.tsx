import type { ScreeningResult } from '@wellness/domain';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { InstrumentNotice } from './instrument-notice';
import { useItemText, type InstrumentText } from './use-item-text';

function BilingualText({ text, variant }: { text: InstrumentText; variant: 'bodySmall' | 'bodyStrong' }) {
  return (
    <>
      <Text variant={variant} script="latin" accessibilityLanguage="en">
        {text.wording}
      </Text>
      {text.readingAid !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {text.readingAid}
        </Text>
      )}
    </>
  );
}

export function AnswersRow({ result: { tool, answers } }: { result: ScreeningResult }) {
  const { t } = useTranslation('screenings');
  const { getQuestionText, getAnswerText } = useItemText(tool);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasReadingAid = getQuestionText(0).readingAid !== undefined;

  return (
    <>
      <ListRow
        icon={ClipboardTextIcon}
        tint="relaxation"
        title={t('answers.title')}
        description={t('answers.description')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('answers.title')}
        message={hasReadingAid ? t('introduction.language') : undefined}
      >
        <List>
          {answers.map(
            (answer, itemIndex) =>
              answer !== null && (
                <Column key={itemIndex} gap="xxs" style={styles.answer}>
                  <BilingualText variant="bodySmall" text={getQuestionText(itemIndex)} />
                  <BilingualText variant="bodyStrong" text={getAnswerText(answer)} />
                </Column>
              ),
          )}
        </List>
        <InstrumentNotice tool={tool} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingVertical: spacing.md },
});
