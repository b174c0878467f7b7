import { TestPhone } from '@cleatbook/test/support/phone';
import { expect, test, vi } from 'vitest';
import { createSettingsObserver, LocalSettings, type Setting } from './local-settings';
import { LAST_SYNC_AT, SYNC_ENABLED } from './settings/sync';

const createSettings = (storedValues = {}) => new LocalSettings(storedValues, () => {});

test('no two settings share a name', () => {
  const modules = import.meta.glob<Record<string, Setting<unknown>>>('./settings/*.ts', { eager: true });
  const definitions = Object.values(modules).flatMap((module) => Object.values(module).filter(({ schema }) => schema));
  const names = definitions.map(({ name }) => name);
  expect(names).toContain('syncEnabled');
  expect(names).toEqual([...new Set(names)]);
});

test('a stored value of the wrong type reads as the default', () => {
  expect(createSettings({ syncEnabled: 'no' }).get(SYNC_ENABLED)).toBe(true);
});

test('a setting survives a restart', async () => {
  const phone = await TestPhone.startFromSample({}, 0);
  phone.session.settings.set(SYNC_ENABLED, false);
  await phone.session.localStore.flush();
  await phone.restart();
  expect(phone.session.settings.get(SYNC_ENABLED)).toBe(false);
});

test('a subscriber is not notified of another setting', () => {
  const settings = createSettings();
  const listener = vi.fn();
  settings.subscribe(SYNC_ENABLED, listener);
  settings.set(LAST_SYNC_AT, 1);
  settings.set(SYNC_ENABLED, false);
  expect(listener).toHaveBeenCalledOnce();
});

test('an observer’s reader is replaced only when a setting that it read changes', () => {
  const settings = createSettings();
  const { getReader } = createSettingsObserver(settings);
  const reader = getReader();
  reader(SYNC_ENABLED);
  settings.set(LAST_SYNC_AT, 1);
  expect(getReader()).toBe(reader);
  settings.set(SYNC_ENABLED, false);
  expect(getReader()).not.toBe(reader);
});
