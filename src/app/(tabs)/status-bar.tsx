export { StatusBarScreen as default } from '@/features/status-bar/status-bar-screen';
