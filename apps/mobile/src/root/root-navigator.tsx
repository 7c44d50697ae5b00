import { Stack } from 'expo-router';
import { useSessionState } from '../data/services-context';
import { getAudience, type Audience } from '../data/session/audience';
import { useStackOptions } from './use-stack-options';

/** An audience starts at its first route. Routes outside this table (help, notices and links) are open to everyone. */
const AUDIENCES_BY_ROUTE: Record<string, Audience[]> = {
  '(youth)': ['youth'],
  '(parent)': ['parent'],
  '(supporter)': ['supporter'],
  '(pending)': ['pending_consent'],
  '(deleted)': ['deleted'],
  '(signed-out)': ['signed_out'],
  'storage-failure': ['storage_failed'],
  '(active)': ['youth', 'parent', 'supporter'],
  '(account)': ['youth', 'parent', 'supporter', 'pending_consent'],
};

export function RootNavigator() {
  const audience = getAudience(useSessionState());
  const routes = Object.entries(AUDIENCES_BY_ROUTE);
  const startRoute = routes.find(([, audiences]) => audiences.includes(audience))?.[0];

  return (
    <Stack screenOptions={useStackOptions()}>
      {routes.map(([name, audiences]) => (
        <Stack.Protected key={name} guard={audiences.includes(audience)} redirectTo={startRoute}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
      <Stack.Screen name="help" options={{ animation: 'fade', animationDuration: 160 }} />
    </Stack>
  );
}
