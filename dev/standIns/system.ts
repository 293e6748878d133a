import { deviceSystem } from '@/device/system';
import type { System } from '@/shared/services/system';
import { showToast } from '@/shared/state/toast';

export const previewSystem: System = {
  ...deviceSystem,
  // expo-localization reads the first weekday from a property that Chromium has replaced with this method, where Sunday is 7.
  readRegionalSettings() {
    const firstDay = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).getWeekInfo?.().firstDay ?? 1;
    return { ...deviceSystem.readRegionalSettings(), firstWeekday: firstDay % 7 };
  },
  // In Chromium, NetInfo listens for changes of connection type, which going offline does not always bring.
  watchConnection(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine);
    addEventListener('online', report, watching);
    addEventListener('offline', report, watching);
    report();
    return () => watching.abort();
  },
  async openSettings() {
    showToast({ message: "A phone opens its settings here. In the preview, use the browser's site settings." });
  },
  // A page can't reach the browser's cache.
  async clearCaches() {},
  // A browser mirrors without a reload.
  async applyDirection(direction) {
    document.dir = direction;
  },
};
