export { SensorsScreen as default } from '@/features/settings/sensors/sensors-screen';
