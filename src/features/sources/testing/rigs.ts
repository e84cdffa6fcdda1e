import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { createLinuxReaders } from '../../../../helper/linux/readers';
import { readParts } from '../../../../helper/readers';
import { parseReply } from '../helper/helper-client';
import { createHelperSource } from '../helper/helper-source';
import { createAndroidDecoders } from '../phone/android-decoders';
import { createDeviceSource } from '../phone/device-source';
import { createIosDecoders } from '../phone/ios-decoders';
import { installFakePhone, removeNativeModule } from '../phone/testing/fake-phone';
import { androidValues, iosValues } from '../phone/testing/raw-replies';

// Each rig is a real source on a pretend machine under the load of raw-replies.ts, with the same levers:
// `restartLinks` zeroes the traffic counters, `deny` and `garble` spoil the memory reading, `cutOff` all of it.

function phoneRig(os, decoders, valuesAt) {
  const phone = installFakePhone(os);
  return {
    source: createDeviceSource(decoders),
    reboot: phone.reboot,
    restartLinks() {
      const since = Date.now();
      const get = () => valuesAt((Date.now() - since) / 1000).network;
      Object.defineProperty(phone.values, 'network', { get, enumerable: true });
    },
    deny: () => (phone.errors.memory = 'Permission denied'),
    garble: () => (phone.values.memory = { totalBytes: 4 }),
    cutOff: removeNativeModule,
    close() {},
  };
}

function helperRig() {
  const root = mkdtempSync(join(tmpdir(), 'activity-monitor-'));
  const machine = {
    bootedAt: Date.now() - 1000_000,
    boots: 7,
    linksSince: undefined,
    files: {},
    running: true,
  };

  function writeFiles() {
    const seconds = (Date.now() - machine.bootedAt) / 1000;
    const traffic = (Date.now() - (machine.linksSince ?? machine.bootedAt)) / 1000;
    const cpu = (name, cores) => `${name} ${25 * cores * seconds} 0 0 ${75 * cores * seconds} 0 0 0 0 0 0\n`;
    const link = (name, rx, tx) =>
      `${name}: ${[rx, tx].map((rate) => `${rate * traffic} ${(rate / 1000) * traffic} 0 0 0 0 0 0`).join(' ')}\n`;
    const files = {
      'sys/kernel/random/boot_id': `B-${machine.boots}`,
      uptime: `${seconds} 0`,
      stat: cpu('cpu ', 2) + cpu('cpu0', 1) + cpu('cpu1', 1),
      meminfo: androidValues(seconds).memory.meminfo,
      'net/dev': link('lo', 5000, 5000) + link('wlan0', 2e6, 1e5) + link('wg0', 1.9e6, 0.9e5),
      ...machine.files,
    };
    for (const [name, text] of Object.entries(files)) {
      const path = join(root, 'proc', name);
      mkdirSync(dirname(path), { recursive: true });
      if (text === null) rmSync(path, { force: true });
      else writeFileSync(path, text);
    }
  }

  let readers = createLinuxReaders(root);
  const client = {
    async read(kinds) {
      if (!machine.running) throw new Error('Connection refused.');
      writeFiles();
      return parseReply(JSON.stringify(readParts(readers, kinds)));
    },
  };
  const parts = ['cpu', 'memory', 'network', 'diskSpace'];
  return {
    source: createHelperSource({ client, parts, isExpected: () => false, onVersion() {} }),
    reboot(secondsAgo) {
      Object.assign(machine, { bootedAt: Date.now() - secondsAgo * 1000, boots: machine.boots + 1 });
      readers = createLinuxReaders(root);
    },
    restartLinks: () => (machine.linksSince = Date.now()),
    deny: () => (machine.files.meminfo = null),
    garble: () => (machine.files.meminfo = 'MemTotal: 4 kB\n'),
    cutOff: () => (machine.running = false),
    close: () => rmSync(root, { recursive: true }),
  };
}

export const RIGS = {
  helper: helperRig,
  iOS: () => phoneRig('ios', createIosDecoders(), iosValues),
  Android: () => phoneRig('android', createAndroidDecoders(), androidValues),
};
