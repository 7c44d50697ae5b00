import type { Region } from '@wellness/domain';

function requireVariable(name: string, value: unknown): string {
  if (typeof value !== 'string' || value === '') throw new Error(`${name} must be set when the bundle is built`);
  return value;
}

/** Expo inlines a variable only where the source names it literally. */
export function readApiUrls(): Record<Region, string> {
  return {
    in: requireVariable('EXPO_PUBLIC_API_URL_IN', process.env.EXPO_PUBLIC_API_URL_IN),
    eu: requireVariable('EXPO_PUBLIC_API_URL_EU', process.env.EXPO_PUBLIC_API_URL_EU),
    us: requireVariable('EXPO_PUBLIC_API_URL_US', process.env.EXPO_PUBLIC_API_URL_US),
  };
}
