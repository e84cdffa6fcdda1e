export { ProScreen as default } from '@/features/pro/pro-screen';
