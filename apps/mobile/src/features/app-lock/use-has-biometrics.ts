import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services-context';

export function useHasBiometrics(): boolean {
  const { biometrics } = useServices();
  return useQuery({ queryKey: ['biometrics'], queryFn: () => biometrics.isAvailable() }).data === true;
}
