import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { layout } from '../../ui/tokens';

interface QuestionFooterProps {
  onBack: () => void;
  nextAction: ButtonProps;
}

interface CompactQuestionFooterProps extends QuestionFooterProps {
  /** Set while an answer is below the visible area. Its button then replaces nextAction. */
  onShowMoreAnswers: (() => void) | null;
}

export function QuestionFooter({ onBack, nextAction }: QuestionFooterProps) {
  const { t } = useTranslation(['screenings', 'common']);
  return (
    <>
      <Row align="stretch">
        <Button variant="secondary" label={t('common:actions.back')} onPress={onBack} style={styles.backButton} />
        <Button {...nextAction} style={styles.nextButton} />
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {t('question.footnote')}
      </Text>
    </>
  );
}

export function CompactQuestionFooter({ onBack, nextAction, onShowMoreAnswers }: CompactQuestionFooterProps) {
  const { t } = useTranslation(['screenings', 'common']);
  const action: ButtonProps = onShowMoreAnswers
    ? { variant: 'secondary', icon: ArrowDownIcon, label: t('question.moreAnswers'), onPress: onShowMoreAnswers }
    : nextAction;
  return (
    <Row>
      <IconButton icon={ArrowLeftIcon} label={t('common:actions.back')} size={layout.buttonHeight} onPress={onBack} />
      <Button {...action} style={styles.nextButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  backButton: { minWidth: '30%' },
  nextButton: { flex: 1 },
});
