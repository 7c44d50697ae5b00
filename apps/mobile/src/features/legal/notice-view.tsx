import type { LegalNotice, LegalNoticeName } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { Card } from '../../ui/card';
import { PageHeading, SectionHeader } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { lockArtworks } from '../app-lock/lock-artworks';
import { StepIllustration } from '../auth/step-illustration';
import { NumberedSection } from './numbered-section';

const ARTWORK_BY_NOTICE = {
  privacy: lockArtworks.lockedJournal,
  terms: artworks.emptyJournal,
  'crisis-protocol': artworks.sunrise,
};

export function NoticeView({ name }: { name: LegalNoticeName }) {
  const { t } = useTranslation(['legal-notices', 'common']);
  const notice: LegalNotice = t(name, { returnObjects: true, appName: t('common:appName') });

  return (
    <Screen>
      <StepIllustration artwork={ARTWORK_BY_NOTICE[name]} />
      <PageHeading title={notice.title} message={notice.introduction} align="center" />
      <Card color="successContainer">
        <SectionHeader title={t('summaryTitle')} />
        {Object.entries(notice.summary).map(([id, text]) => (
          <IconLine key={id} icon={CheckIcon}>
            {text}
          </IconLine>
        ))}
      </Card>
      {Object.entries(notice.sections).map(([id, { title, body }], index) => (
        <NumberedSection key={id} index={index} title={title}>
          {body.split('\n').map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </NumberedSection>
      ))}
    </Screen>
  );
}
