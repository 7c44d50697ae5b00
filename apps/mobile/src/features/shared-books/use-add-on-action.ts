import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../ui/button';
import { useIsInCrisisWindow } from '../crisis/use-crisis-window';

/** Returns undefined in a crisis window, during which nothing is promoted. */
export function useAddOnAction(): ButtonProps | undefined {
  const { t } = useTranslation('shared-books');
  if (useIsInCrisisWindow()) return undefined;
  return { label: t('addOn.action'), onPress: () => router.push('/premium/shared-journals') };
}
