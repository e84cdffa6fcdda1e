export { AppTabs as default } from '@/features/startup/app-tabs';
