import { useSyncExternalStore } from 'react';
import { useAccountServices, useServices } from '../services-context';
import type { ValueDefinition, ValueStore } from './value-store';

type StoredValue<Value> = [value: Value, setValue: (value: Value) => void, removeValue: () => void];

function useStoredValue<Value>(store: ValueStore, definition: ValueDefinition<Value>): StoredValue<Value> {
  const value = useSyncExternalStore(store.subscribe, () => store.getValue(definition));
  return [value, (nextValue) => store.setValue(definition, nextValue), () => store.removeValue(definition)];
}

/** A value in the signed-in account's encrypted storage. Sign-out removes it. */
export function useAccountValue<Value>(definition: ValueDefinition<Value>): StoredValue<Value> {
  return useStoredValue(useAccountServices().accountValues, definition);
}

/** An unencrypted value that every account on this phone shares. It must hold nothing personal. */
export function useDeviceValue<Value>(definition: ValueDefinition<Value>): StoredValue<Value> {
  return useStoredValue(useServices().deviceValues, definition);
}
