import { activateLocale } from '../i18n/i18n';
import { createObservable, type Observable } from '../primitives/observable';
import type { Device } from '../services/device';

/** The value identifies the active locale. Text that was made under another value is stale. */
export interface LocaleKey extends Observable<string> {
  /** Reads the phone's languages again. Android changes them without restarting the app. */
  refreshLocale: () => void;
}

/** Activates the phone's locale before it returns. */
export function trackLocale(device: Device): LocaleKey {
  const { get, set, subscribe } = createObservable('');

  function refreshLocale(): void {
    const languageTags = device.getLanguageTags();
    const key = languageTags.join();
    if (key === get()) return;
    activateLocale(languageTags);
    set(key);
  }

  refreshLocale();
  return { get, subscribe, refreshLocale };
}
