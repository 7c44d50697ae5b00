import type { CrisisCategory } from '@wellness/domain';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { LaunchFailureCard } from '../hotlines/launch-failure-card';
import { useCallOptions } from '../hotlines/use-hotlines';
import { useLauncher } from '../hotlines/use-launcher';

interface CallHotlineButtonProps {
  categories?: readonly CrisisCategory[];
  /** Calls emergency services in place of a helpline. */
  isEmergency?: boolean;
}

export function CallHotlineButton({ categories, isEmergency = false }: CallHotlineButtonProps) {
  const { t } = useTranslation('hotlines');
  const options = useCallOptions(categories);
  const { name, phoneNumber } = options.find((option) => option.isEmergency === isEmergency) ?? options[0];
  const { dialNumber, failedTarget } = useLauncher();
  return (
    <>
      <Button
        variant="call"
        size="small"
        icon={PhoneIcon}
        label={t('callHotline', { name, number: phoneNumber })}
        onPress={() => dialNumber(phoneNumber)}
        style={styles.button}
      />
      <LaunchFailureCard target={failedTarget} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
