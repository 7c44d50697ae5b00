export const PREFERENCE_MAX_JSON_LENGTH = 8192;

/** Each feature declares its own preferences. Value must be JSON of at most PREFERENCE_MAX_JSON_LENGTH. */
export interface Preference<Value> {
  name: string;
  defaultValue: Value;
}

export interface PreferenceData {
  value: unknown;
}

export function getPreferenceRecordId(name: string): string {
  return `preference.${name}`;
}
