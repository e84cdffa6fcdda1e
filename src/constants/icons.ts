import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cpu from 'lucide-react-native/icons/cpu';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import Gpu from 'lucide-react-native/icons/gpu';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Repeat from 'lucide-react-native/icons/repeat';
import Thermometer from 'lucide-react-native/icons/thermometer';

import type { Group, Kind } from '@/metrics/kinds';

export const GROUP_ICONS: Record<Group, LucideIcon> = {
  disk: HardDrive,
  processor: Cpu,
  memory: MemoryStick,
  network: ArrowDownUp,
  battery: BatteryMedium,
  bluetooth: Bluetooth,
  graphics: Gpu,
  fans: Fan,
};

export const KIND_ICONS: Record<Kind, LucideIcon> = {
  diskUsed: HardDrive,
  diskIO: HardDriveDownload,
  cpu: Cpu,
  cpuTemp: Thermometer,
  ram: MemoryStick,
  swap: Repeat,
  pressure: Gauge,
  netDown: ArrowDown,
  netUp: ArrowUp,
  battery: BatteryMedium,
  btBattery: Bluetooth,
  gpu: Gpu,
  fan: Fan,
};
