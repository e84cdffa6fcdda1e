// All that the helper calls in systeminformation. Other parts of it reach the Internet.
export { battery } from 'systeminformation/battery';
export { bluetoothDevices } from 'systeminformation/bluetooth-devices';
export { cpuTemperature } from 'systeminformation/cpu-temperature';
export { fans } from 'systeminformation/fans';
export { fsStats } from 'systeminformation/fs-stats';
export { gpu } from 'systeminformation/gpu';
export { mem } from 'systeminformation/mem';
export { networkInterfaces } from 'systeminformation/network-interfaces';
export { networkStats } from 'systeminformation/network-stats';
