import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ISOLATE = ['--user', '--map-root-user', '--net'];

/** Why this machine cannot make a veth pair in namespaces of its own, if it cannot. */
export function whyNoNamespaces(): string | undefined {
  const pair = 'ip link add near0 type veth peer name far0 && nsenter --version';
  const { status, error, stderr } = spawnSync('unshare', [...ISOLATE, 'sh', '-c', pair], {
    encoding: 'utf8',
  });
  return status === 0 ? undefined : `Network namespaces are not allowed here: ${error?.message ?? stderr}`;
}

/** A process that keeps a namespace alive until its input closes. */
async function hold([file, ...args]: string[]) {
  const child = spawn(file, [...args, 'sh', '-c', 'echo && exec cat'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child.stdout, 'data');
  const enter = ['nsenter', `--target=${child.pid}`, '--user', '--net', '--preserve-credentials'];
  const run = (...command: string[]) => execFileSync(enter[0], [...enter.slice(1), ...command]);
  return { child, enter, run };
}

const SEND = `
  const socket = require('node:dgram').createSocket('udp4');
  let left = Number(process.argv[1]);
  const next = (error) => {
    if (error) throw error;
    if (left-- > 0) socket.send(Buffer.alloc(1000), 9, '192.0.2.9', next);
    else socket.close();
  };
  next();`;

/** On the wire: 1,000 bytes of data under UDP, IP and Ethernet headers. */
export const DATAGRAM_BYTES = 1042;

/** Two namespaces that reach nothing but each other. No packet crosses between them unless it is sent here. */
export async function createVethPair() {
  const near = await hold(['unshare', ...ISOLATE]);
  const far = await hold([...near.enter, 'unshare', '--net']);
  const folder = mkdtempSync(join(tmpdir(), 'veth-'));
  near.run('sh', '-c', `ip link add near0 type veth peer name far0 netns ${far.child.pid}`);
  for (const [side, link, host] of [
    [near, 'near0', 1],
    [far, 'far0', 2],
  ] as const) {
    // No IPv6 address, and a fixed neighbour that nobody is, so nothing is asked or answered.
    const steps = [
      `ip link set ${link} addrgenmode none || true`,
      `ip address add 192.0.2.${host}/24 dev ${link}`,
      `ip link set ${link} up && ip link set lo up`,
      `ip neighbour add 192.0.2.9 lladdr 02:00:00:00:00:09 dev ${link}`,
    ];
    side.run('sh', '-ec', steps.join('\n'));
  }
  let launchers = 0;

  return {
    send(direction: 'down' | 'up', datagrams: number) {
      (direction === 'up' ? near : far).run(process.execPath, '-e', SEND, String(datagrams));
    },
    /** An executable that runs `file` in the near namespace. */
    inside(file: string): string {
      const launcher = join(folder, `launcher-${launchers++}`);
      writeFileSync(launcher, `#!/bin/sh\nexec ${near.enter.join(' ')} '${file}' "$@"\n`, { mode: 0o755 });
      return launcher;
    },
    dispose() {
      for (const { child } of [far, near]) child.stdin.end();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
