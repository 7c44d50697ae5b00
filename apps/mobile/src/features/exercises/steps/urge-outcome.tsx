import { getUrgeOutcome } from '@wellness/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createAccessibleName } from '../../../ui/accessible-name';
import { useAnnouncement } from '../../../ui/announce';
import { Notice } from '../../../ui/notice';
import { HotlineCard } from '../../hotlines/hotline-card';

export function UrgeOutcome({ firstRating, rating }: { firstRating: number | undefined; rating: number }) {
  const { t } = useTranslation('exercises');
  const outcome = getUrgeOutcome(firstRating, rating);
  const text = { title: t(`urge.${outcome}.title`), message: t(`urge.${outcome}.message`) };
  const planLink = { label: t('urge.safetyPlan'), onPress: () => router.push('/help/safety-plan') };
  useAnnouncement(createAccessibleName(text.title, text.message));

  if (outcome === 'eased') return <Notice kind="success" {...text} action={planLink} />;
  return <HotlineCard {...text} categories={['self_harm']} link={planLink} />;
}
