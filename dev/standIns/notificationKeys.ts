/** Where the preview keeps, in localStorage, what a phone's system would keep. */
export const SCHEDULE_KEY = 'preview:notifications';
export const PERMISSION_KEY = 'preview:notification-permission';

/** With `refusing`, the question has not been asked yet and its answer will be no. */
export type PreviewPermission = 'granted' | 'askable' | 'refusing' | 'blocked';
