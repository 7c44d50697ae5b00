import type { CrisisCategory } from '@wellness/domain';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { LaunchFailureCard } from './launch-failure-card';
import { usePrimaryHotline } from './use-hotlines';
import { useLauncher } from './use-launcher';

/** Dials the primary hotline for categories, and shows its number if no call starts. */
export function HotlineCallButton({ categories }: { categories?: readonly CrisisCategory[] }) {
  const { t } = useTranslation('hotlines');
  const { name, phoneNumber } = usePrimaryHotline(categories);
  const { dialNumber, failedTarget } = useLauncher();
  return (
    <>
      <Button
        variant="call"
        icon={PhoneIcon}
        label={t('callHotline', { name, number: phoneNumber })}
        onPress={() => dialNumber(phoneNumber)}
      />
      <LaunchFailureCard target={failedTarget} />
    </>
  );
}
