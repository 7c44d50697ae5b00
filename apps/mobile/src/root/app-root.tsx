import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';
import type { Services } from '../data/services';
import { AppProviders } from './app-providers';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  useEffect(() => void services.sessionManager.restoreSession(), [services]);

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
