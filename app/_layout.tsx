export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
export { RootNavigator as default } from '@/shell/RootNavigator';

// A screen opened by a link or a reminder has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
