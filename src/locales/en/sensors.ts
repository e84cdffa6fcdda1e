export const sensors = {
  title: 'Sensors',
  intro: 'What the system last reported, before any arithmetic. Sizes are in bytes.',
  more: 'and {{count}} more',
  notAsked: 'Not asked for yet. Open Bluetooth on the dashboard to allow it.',
  parts: {
    cpu: 'Processor counters',
    cpuTemp: 'Processor temperature',
    thermal: 'Thermal state',
    memory: 'Memory',
    diskSpace: 'Disk space',
    diskIO: 'Disk activity',
    network: 'Network interfaces',
    battery: 'Battery',
    btBattery: 'Bluetooth devices',
    gpu: 'Graphics',
    fan: 'Fans',
  },
} as const;
