export { MetricSettingsScreen as default } from '@/features/settings/metric/metric-settings-screen';
