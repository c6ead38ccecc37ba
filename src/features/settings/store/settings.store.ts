import { create } from 'zustand';
import { attempt } from '@shared/components';
import { storedValue } from '@shared/database';
import { settingsSchema, type Settings } from '../types';

const stored = storedValue('settings', settingsSchema);

export const useSettings = create<Settings>(() => settingsSchema.parse({}));

export async function restoreSettings(): Promise<void> {
  useSettings.setState((await stored.load()) ?? {});
}

/** Takes effect at once, and says so if it could not be stored. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  useSettings.setState(change);
  await attempt(
    () => stored.save(useSettings.getState()),
    'That setting could not be saved, so it lasts only until the app closes.',
  );
}
