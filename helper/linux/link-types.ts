import type { LinkType } from '@/metrics/snapshot';

import { hasHardware, type Files } from './files';

/** ARPHRD values in an interface's `type` file. */
const LOOPBACK = 772;
const TUNNELS = [512, 768, 769, 776, 778, 65534];

const NAME_RULES: [RegExp, LinkType][] = [
  [/^lo$/, 'loopback'],
  [/^(tun|tap|wg|ppp|tailscale|zt)/, 'vpn'],
  [/^wl[^.]*$/, 'wifi'],
  [/^ww[^.]*$/, 'cellular'],
  [/^(eth|en|em)[^.]*$/, 'wired'],
];

/** A guess, for interfaces that /sys does not describe. */
export function typeByName(name: string): LinkType {
  return NAME_RULES.find(([pattern]) => pattern.test(name))?.[1] ?? 'virtual';
}

export function isPhysical(type: LinkType): boolean {
  return type === 'wifi' || type === 'cellular' || type === 'wired';
}

export function typeOf(files: Files, name: string): LinkType {
  const folder = `/sys/class/net/${name}`;
  const has = (entry: string) => files.exists(`${folder}/${entry}`);
  if (!files.exists(folder)) return typeByName(name);

  const devtype = files.text(`${folder}/uevent`)?.match(/^DEVTYPE=(.*)$/m)?.[1];
  if (devtype === 'wlan' || has('wireless') || has('phy80211')) return 'wifi';
  if (devtype === 'wwan') return 'cellular';
  if (hasHardware(files, folder)) {
    // A switch port, or a virtual function behind a cloud adapter, repeats another device's traffic.
    if (devtype === 'dsa' || has('master/device')) return 'virtual';
    // Many modems present themselves as Ethernet.
    return typeByName(name) === 'cellular' ? 'cellular' : 'wired';
  }
  const hardwareType = files.number(`${folder}/type`) ?? 0;
  if (hardwareType === LOOPBACK) return 'loopback';
  if (TUNNELS.includes(hardwareType) || has('tun_flags')) return 'vpn';
  const guess = typeByName(name);
  return isPhysical(guess) ? 'virtual' : guess;
}
