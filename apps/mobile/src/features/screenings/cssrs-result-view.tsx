import { getCssrsTier } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { HotlineCard } from '../hotlines/hotline-card';
import { INSTRUMENTS, RISK_CATEGORIES } from './instruments';
import { NextSteps } from './next-steps';
import type { ResultRecord } from './score-history';

/** Gives advice only. It names no risk level, and never tells the user that they are safe. */
export function CssrsResultView({ record, hasCallButton }: { record: ResultRecord; hasCallButton: boolean }) {
  const { t } = useTranslation('screenings');
  const { formatLocalDate } = useFormatters();
  const tier = getCssrsTier(record.data.answers);
  const hasHelpStep = tier !== 'none';

  return (
    <>
      <Column>
        <Text variant="label" weight="bold" color="link">
          {t('result.source', {
            instrument: INSTRUMENTS.cssrs.name,
            date: formatLocalDate(record.localDate, 'dayMonth'),
          })}
        </Text>
        <PageHeading title={t(`safetyResult.${tier}.headline`)} message={t(`safetyResult.${tier}.message`)} />
      </Column>
      <HotlineCard
        title={t(`safetyResult.${tier}.helpTitle`)}
        message={t(`safetyResult.${tier}.helpMessage`)}
        categories={RISK_CATEGORIES}
        hasCallButton={hasCallButton}
        link={hasHelpStep ? null : undefined}
      />
      <NextSteps stepNames={hasHelpStep ? ['help', 'safetyPlan', 'talk'] : ['talk', 'safetyPlan']} />
    </>
  );
}
