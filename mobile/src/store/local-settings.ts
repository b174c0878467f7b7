import { getOrCreate } from '@cleatbook/domain/lists';
import type { z } from 'zod';

/** A value that this phone stores for a family and never syncs. Every one is defined in `settings/`. */
export interface Setting<Value> {
  /** The storage key is `value/<name>`, so a released name never changes. */
  name: string;
  schema: z.ZodType<Value>;
  /** Read while nothing is stored, or while the stored value does not match `schema`. */
  defaultValue: Value;
}

export function defineSetting<Value>(name: string, schema: z.ZodType<Value>): Setting<Value | undefined>;
export function defineSetting<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value>;
export function defineSetting(name: string, schema: z.ZodType, defaultValue?: unknown): Setting<unknown> {
  return { name, schema, defaultValue };
}

/** One family's settings. A value is immutable, and keeps its identity until it is set again. */
export class LocalSettings {
  private readonly storedValues: Readonly<Record<string, unknown>>;
  private readonly persist: (name: string, value: unknown) => void;
  private readonly values = new Map<string, unknown>();
  private readonly listeners = new Set<(name: string) => void>();

  constructor(storedValues: Readonly<Record<string, unknown>>, persist: (name: string, value: unknown) => void) {
    this.storedValues = storedValues;
    this.persist = persist;
  }

  get<Value>({ name, schema, defaultValue }: Setting<Value>): Value {
    return getOrCreate(this.values, name, () => {
      const storedValue = this.storedValues[name];
      return storedValue === undefined ? defaultValue : (schema.safeParse(storedValue).data ?? defaultValue);
    }) as Value;
  }

  /** Takes effect at once. Setting `undefined` removes the key. */
  set<Value>(setting: Setting<Value>, value: NoInfer<Value>): void {
    if (this.get(setting) === value) return;
    this.values.set(setting.name, value);
    this.persist(setting.name, value);
    this.listeners.forEach((listener) => listener(setting.name));
  }

  update<Value>(setting: Setting<Value>, getNextValue: (value: Value) => NoInfer<Value>): void {
    this.set(setting, getNextValue(this.get(setting)));
  }

  /** Calls `listener` after each change of this one setting. Returns a function that unsubscribes. */
  subscribe({ name }: Setting<unknown>, listener: () => void): () => void {
    return this.subscribeAll((changedName) => {
      if (changedName === name) listener();
    });
  }

  subscribeAll(listener: (name: string) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}

export type SettingReader = LocalSettings['get'];

interface SettingsObserver {
  /** The reader's identity changes whenever a setting that it has read does. */
  getReader(): SettingReader;
  subscribe(listener: () => void): () => void;
}

/** For a caller that cannot name in advance the settings that it will read. */
export function createSettingsObserver(settings: LocalSettings): SettingsObserver {
  const observedValues = new Map<Setting<unknown>, unknown>();
  const createReader = (): SettingReader => (setting) => {
    observedValues.set(setting, settings.get(setting));
    return settings.get(setting);
  };
  let reader = createReader();
  return {
    getReader() {
      if ([...observedValues].every(([setting, value]) => settings.get(setting) === value)) return reader;
      observedValues.clear();
      reader = createReader();
      return reader;
    },
    subscribe: (listener) => settings.subscribeAll(listener),
  };
}
