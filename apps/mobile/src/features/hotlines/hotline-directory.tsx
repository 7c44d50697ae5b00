import type { Hotline, HotlineList } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { EmergencyCard } from './emergency-card';
import { HotlineRow } from './hotline-row';

function HotlineSection({ title, hotlines }: { title: string; hotlines: Hotline[] }) {
  if (hotlines.length === 0) return null;
  return (
    <Column>
      <SectionHeader variant="caption" title={title} />
      {hotlines.map((hotline) => (
        <HotlineRow key={hotline.id} hotline={hotline} />
      ))}
    </Column>
  );
}

interface HotlineDirectoryProps extends HotlineList {
  /** A number that the screen already offers to call. Its row is omitted. */
  featuredPhoneNumber?: string;
}

export function HotlineDirectory({ emergencyNumber, hotlines, featuredPhoneNumber }: HotlineDirectoryProps) {
  const { t } = useTranslation('hotlines');
  const openHotlines = hotlines.filter((hotline) => hotline.isOpen);
  const unconfirmedHotlines = hotlines.filter(({ openingHours }) => openingHours === 'unknown');
  const closedHotlines = hotlines.filter(({ isOpen, openingHours }) => !isOpen && openingHours !== 'unknown');
  const listedHotlines = openHotlines.filter(
    ({ channel, phoneNumber }) => channel !== 'call' || phoneNumber !== featuredPhoneNumber,
  );
  return (
    <Column gap="xl">
      <EmergencyCard emergencyNumber={emergencyNumber} />
      {openHotlines.length === 0 && <Notice color="surfaceRaised" message={t('noneOpen')} />}
      <HotlineSection title={t('openNow')} hotlines={listedHotlines} />
      <HotlineSection title={t('mayBeOpen')} hotlines={unconfirmedHotlines} />
      <HotlineSection title={t('otherTimes')} hotlines={closedHotlines} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('hoursNote')}
      </Text>
    </Column>
  );
}
