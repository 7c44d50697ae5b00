import { createEmptyScreeningAnswers, getScreeningSeverity, hasRiskItems, type ScreeningTool } from '@wellness/domain';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { useLanguage } from '../../data/values/use-locale';
import { useAccountValue } from '../../data/values/use-stored-value';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { AutoAlertNotice } from '../contacts/auto-alert-notice';
import { HotlineCard } from '../hotlines/hotline-card';
import { InstrumentNotice } from './instrument-notice';
import { INSTRUMENTS, RISK_CATEGORIES } from './instruments';
import { defineScreeningDraft, type ScreeningDraft } from './screening-draft';

const ARTWORK_HEIGHT = 160;
const COMPACT_ARTWORK_HEIGHT = 80;

interface IntroductionProps {
  tool: ScreeningTool;
  onStart: (draft: ScreeningDraft) => void;
}

export function Introduction({ tool, onStart }: IntroductionProps) {
  const { t } = useTranslation('screenings');
  const { random } = useServices();
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const [language] = useLanguage();
  const [draft] = useAccountValue(defineScreeningDraft(tool));
  const { artwork, color, minuteCount } = INSTRUMENTS[tool];
  const artworkHeight = useIsWindowShort() || draft !== null ? COMPACT_ARTWORK_HEIGHT : ARTWORK_HEIGHT;
  const hasRiskAnswer = draft !== null && getScreeningSeverity(tool, draft.answers) !== null;

  function startNewDraft() {
    onStart({
      resultId: random.generateId(),
      startDate: today,
      itemIndex: 0,
      answers: createEmptyScreeningAnswers(tool),
    });
  }

  const footer =
    draft === null ? (
      <Button label={t('introduction.start')} onPress={startNewDraft} />
    ) : (
      <>
        <Button label={t('introduction.resume')} onPress={() => onStart(draft)} />
        <Button variant="link" label={t('introduction.restart')} onPress={startNewDraft} />
      </>
    );

  return (
    <Screen title={t(`tools.${tool}.title`)} footer={footer}>
      {/* The start button is pinned, so the notice comes first to be seen without scrolling. */}
      {hasRiskItems(tool) && <AutoAlertNotice />}
      {hasRiskAnswer ? (
        <HotlineCard title={t('question.helpTitle')} categories={RISK_CATEGORIES} link={null} />
      ) : (
        <Card color={color}>
          <Illustration artwork={artwork} width="100%" height={artworkHeight} />
        </Card>
      )}
      <PageHeading title={t(`tools.${tool}.heading`)} message={t(`tools.${tool}.description`)} />
      {draft !== null && (
        <Notice
          message={
            draft.startDate === today
              ? t('introduction.draftToday')
              : t('introduction.draft', { date: formatLocalDate(draft.startDate, 'dayMonth') })
          }
        />
      )}
      <Column gap="md">
        <IconLine icon={LockSimpleIcon}>{t('introduction.privacy')}</IconLine>
        <IconLine icon={ClockIcon}>{t('introduction.duration', { count: minuteCount })}</IconLine>
        <IconLine icon={ClipboardTextIcon}>{t('introduction.notDiagnosis')}</IconLine>
        {language !== 'en' && <IconLine icon={TranslateIcon}>{t('introduction.language')}</IconLine>}
      </Column>
      <InstrumentNotice tool={tool} />
    </Screen>
  );
}
