import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { BluetoothScreen } from '@/features/bluetooth/bluetooth-screen';
import { isGroup, type Group } from '@/metrics/kinds';

import { BatteryDetail } from './groups/battery-detail';
import { DiskDetail } from './groups/disk-detail';
import { MemoryDetail } from './groups/memory-detail';
import { NetworkDetail } from './groups/network-detail';
import { ProcessorDetail } from './groups/processor-detail';
import { SourcesDetail } from './groups/sources-detail';

const SCREENS: Record<Group, ReactElement> = {
  disk: <DiskDetail />,
  processor: <ProcessorDetail />,
  memory: <MemoryDetail />,
  network: <NetworkDetail />,
  battery: <BatteryDetail />,
  bluetooth: <BluetoothScreen />,
  graphics: <SourcesDetail key="gpu" metric="gpu" />,
  fans: <SourcesDetail key="fan" metric="fan" />,
};

export function DetailScreen() {
  const { group } = useLocalSearchParams();
  return isGroup(group) ? SCREENS[group] : <NotFoundScreen />;
}
