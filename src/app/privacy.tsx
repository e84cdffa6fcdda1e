export { PrivacyScreen as default } from '@/features/faq/privacy-screen';
