export { BluetoothScreen as default } from '@/features/bluetooth/bluetooth-screen';
