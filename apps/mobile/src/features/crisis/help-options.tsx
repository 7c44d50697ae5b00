import type { CrisisMatch } from '@wellness/domain';
import { router } from 'expo-router';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../data/services-context';
import { List, ListRow } from '../../ui/list-row';
import { useContacts } from '../contacts/use-contacts';
import { LaunchFailureCard } from '../hotlines/launch-failure-card';
import { useHotlineText } from '../hotlines/use-hotline-text';
import { useHotlines } from '../hotlines/use-hotlines';
import { getHotlineTarget, useLauncher } from '../hotlines/use-launcher';
import { useSafetyPlan } from '../safety-plan/use-safety-plan';

interface HelpOptionsProps {
  match: CrisisMatch | null;
  hasContactsRow?: boolean;
  hasSafetyPlanRow?: boolean;
}

export function HelpOptions({ match, hasContactsRow = false, hasSafetyPlanRow = false }: HelpOptionsProps) {
  const { t } = useTranslation('crisis');
  const { formatName, formatAddress } = useHotlineText();
  const { launchTarget, failedTarget } = useLauncher();
  const { hotlines } = useHotlines(match?.categories);
  const textLine = hotlines.find(({ channel, isOpen, isRelevant }) => channel !== 'call' && isOpen && isRelevant);

  return (
    <List>
      {textLine && (
        <View>
          <ListRow
            icon={ChatTextIcon}
            tint="cbt"
            title={t('options.text')}
            description={`${formatName(textLine)} · ${formatAddress(textLine)}`}
            onPress={() => launchTarget(getHotlineTarget(textLine))}
          />
          <LaunchFailureCard target={failedTarget} />
        </View>
      )}
      {hasContactsRow && (
        <ListRow
          icon={UsersIcon}
          tint="study"
          title={t('options.contacts')}
          description={t('options.contactsDescription')}
          onPress={() => router.push('/help/notify')}
        />
      )}
      {hasSafetyPlanRow && (
        <ListRow
          icon={PathIcon}
          tint="grounding"
          title={t('options.safetyPlan')}
          description={t('options.safetyPlanDescription')}
          onPress={() => router.push('/help/safety-plan')}
        />
      )}
      <ListRow
        icon={PlantIcon}
        tint="breathing"
        title={t('options.grounding')}
        description={t('options.groundingDescription')}
        onPress={() => router.push('/help/grounding')}
      />
      <ListRow
        icon={ListBulletsIcon}
        tint="relaxation"
        title={t('options.hotlines')}
        onPress={() => router.push('/help/hotlines')}
      />
    </List>
  );
}

/** Without parental consent nothing new can be stored, so a row appears only for what is already on the phone. */
export function PersonalHelpOptions({ match }: { match: CrisisMatch | null }) {
  const isActive = useAccount().state === 'active';
  const hasContacts = Boolean(useContacts().data?.contacts.length);
  const { isEmpty: isPlanEmpty } = useSafetyPlan();
  return (
    <HelpOptions match={match} hasContactsRow={isActive || hasContacts} hasSafetyPlanRow={isActive || !isPlanEmpty} />
  );
}
