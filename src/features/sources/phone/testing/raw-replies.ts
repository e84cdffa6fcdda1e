// What the native code returns on a phone under a steady load, `seconds` after its boot.

export const GIB = 2 ** 30;
const wrapped = (counter) => Math.floor(counter) % 2 ** 32;

/** Each core is 25 % busy. Wi-Fi receives 2 MB/s and sends 100 kB/s, all of it through a VPN. */
export function iosValues(seconds) {
  const ticks = (cores) => ({
    user: wrapped(25 * cores * seconds),
    system: 0,
    idle: wrapped(75 * cores * seconds),
    nice: 0,
  });
  const link = (name, ifType, rx, tx) => ({
    name,
    ifType,
    mtu: 1500,
    rxBytes: wrapped(rx),
    txBytes: wrapped(tx),
    rxPackets: wrapped(rx / 1000),
    txPackets: wrapped(tx / 1000),
  });
  return {
    cpu: { total: ticks(2), cores: [ticks(1), ticks(1)] },
    thermal: { level: 1 },
    // 4 GiB in pages of 16 KiB: 1.25 app, 0.5 wired, 0.25 compressed.
    memory: {
      totalBytes: 4 * GIB,
      pageBytes: 16_384,
      internalPages: 90_112,
      purgeablePages: 8_192,
      externalPages: 57_344,
      wiredPages: 32_768,
      compressorPages: 16_384,
    },
    diskSpace: { totalBytes: 128e9, availableBytes: 48e9 },
    network: {
      interfaces: [
        link('lo0', 0x18, 5000 * seconds, 5000 * seconds),
        link('pdp_ip0', 0xff, 7e6, 1e6),
        link('anpi0', 6, 0, 0),
        link('en0', 6, 2e6 * seconds, 1e5 * seconds),
        link('en2', 6, 3000 * seconds, 3000 * seconds),
        link('awdl0', 6, 9000 * seconds, 9000 * seconds),
        link('utun3', 1, 1.9e6 * seconds, 0.9e5 * seconds),
      ],
      wiredNames: [],
    },
  };
}

/** The same load as on iOS. */
export function androidValues(seconds) {
  const core = (online) => ({
    online,
    kilohertz: '1800000\n',
    idleMicros: [`${Math.round(250_000 * seconds)}\n`, `${Math.round(500_000 * seconds)}\n`],
  });
  return {
    // The first core cannot go offline, and has no file to say so.
    cpu: { cores: [core(null), core('1\n')] },
    thermal: { level: 1 },
    cpuTemp: {
      zones: [
        { type: 'cpu-0-0-usr\n', temp: '41300\n' },
        { type: 'cpu-1-0-usr\n', temp: '47000\n' },
        { type: 'cpu-hw-trip-0\n', temp: '95000\n' },
      ],
    },
    gpu: { percent: '12 %\n', busyAndTotal: null },
    memory: {
      meminfo: [
        'MemTotal:        4194304 kB',
        'MemFree:          120000 kB',
        'MemAvailable:    2097152 kB',
        'Buffers:            4000 kB',
        'Cached:          1900000 kB',
        'SwapTotal:       2097152 kB',
        'SwapFree:        1572864 kB',
        '',
      ].join('\n'),
    },
    diskSpace: { totalBytes: 128e9, availableBytes: 48e9 },
    network: {
      interfaces: [
        { name: 'wlan0', transport: 1, rxBytes: 2e6 * seconds, txBytes: 1e5 * seconds },
        { name: 'v4-wlan0', transport: 1, rxBytes: 0, txBytes: 0 },
        { name: 'rmnet_data1', transport: 0, rxBytes: 7e6, txBytes: 1e6 },
        { name: 'v4-rmnet_data1', transport: 0, rxBytes: -1, txBytes: -1 },
      ].map((link) => ({ ...link, firstSeen: { bootCount: 1, rxBytes: 500, txBytes: 500 } })),
    },
    battery: { cycles: 212 },
  };
}
