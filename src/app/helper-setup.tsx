export { HelperSetupScreen as default } from '@/features/settings/helper-setup-screen';
