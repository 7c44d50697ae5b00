import { getCountry, type Country } from '@wellness/domain';
import { useCountryCode } from '../../data/values/use-locale';
import { useAuthFlow } from './auth-flow';

export function useSignInCountry(): Country {
  const deviceCountry = getCountry(useCountryCode());
  return useAuthFlow((flow) => flow.signInCountry) ?? deviceCountry;
}
