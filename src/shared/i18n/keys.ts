import type bites from './locales/en/bites.json';
import type checklist from './locales/en/checklist.json';
import type common from './locales/en/common.json';
import type community from './locales/en/community.json';
import type firstAid from './locales/en/firstAid.json';
import type guide from './locales/en/guide.json';
import type listen from './locales/en/listen.json';
import type map from './locales/en/map.json';
import type picker from './locales/en/picker.json';
import type places from './locales/en/places.json';
import type plates from './locales/en/plates.json';
import type reminders from './locales/en/reminders.json';
import type risk from './locales/en/risk.json';
import type settings from './locales/en/settings.json';
import type shell from './locales/en/shell.json';
import type today from './locales/en/today.json';
import type welcome from './locales/en/welcome.json';

/** English is the source of every key, so `t` accepts only keys that exist. */
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        bites: typeof bites;
        checklist: typeof checklist;
        common: typeof common;
        community: typeof community;
        firstAid: typeof firstAid;
        guide: typeof guide;
        listen: typeof listen;
        map: typeof map;
        picker: typeof picker;
        places: typeof places;
        plates: typeof plates;
        reminders: typeof reminders;
        risk: typeof risk;
        settings: typeof settings;
        shell: typeof shell;
        today: typeof today;
        welcome: typeof welcome;
      };
    };
  }
}
