export { AppRoot as default } from '@/features/startup/app-root';

// A deep link gets the tabs beneath it, to go back to.
export const unstable_settings = { anchor: '(tabs)' };
