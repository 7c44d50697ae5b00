import type { KeyValueStorage } from '../../ports/key-value-storage';

/** Keys with this prefix hold text that the user typed and has not saved. Remove the value when it becomes empty. */
export const DRAFT_KEY_PREFIX = 'draft/';

export interface ValueDefinition<Value> {
  key: string;
  defaultValue: Value;
}

export function defineValue<Value>(key: string, defaultValue: Value): ValueDefinition<Value> {
  return { key, defaultValue };
}

/** JSON values that stay on this phone. Data that syncs belongs in the record store. */
export interface ValueStore {
  /** Returns the same object until the value changes. */
  getValue<Value>(definition: ValueDefinition<Value>): Value;
  setValue<Value>(definition: ValueDefinition<Value>, value: Value): void;
  removeValue(definition: ValueDefinition<unknown>): void;
  listKeys(prefix: string): string[];
  subscribe: (listener: () => void) => () => void;
}

export function createValueStore(storage: KeyValueStorage): ValueStore {
  const cachedValueByKey = new Map<string, unknown>();
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    getValue<Value>({ key, defaultValue }: ValueDefinition<Value>) {
      if (!cachedValueByKey.has(key)) {
        const json = storage.getString(key);
        cachedValueByKey.set(key, json === undefined ? defaultValue : JSON.parse(json));
      }
      return cachedValueByKey.get(key) as Value;
    },

    setValue({ key }, value) {
      if (cachedValueByKey.get(key) === value && storage.getString(key) !== undefined) return;
      storage.setString(key, JSON.stringify(value));
      cachedValueByKey.set(key, value);
      notifyListeners();
    },

    removeValue({ key }) {
      storage.removeKey(key);
      cachedValueByKey.delete(key);
      notifyListeners();
    },

    listKeys: (prefix) => storage.listKeys().filter((key) => key.startsWith(prefix)),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
