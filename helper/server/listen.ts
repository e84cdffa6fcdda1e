import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HELPER_HOST, HELPER_PATH, HELPER_TIMEOUT_MS } from '@/metrics/protocol';

const urlOf = (port: number) => `http://${HELPER_HOST}:${port}`;

async function helperVersionAt(url: string): Promise<string | undefined> {
  try {
    const response = await fetch(url + HELPER_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ op: 'read', kinds: [] }),
      redirect: 'error',
      signal: AbortSignal.timeout(HELPER_TIMEOUT_MS),
    });
    const { v, samples } = (await response.json()) as { v?: unknown; samples?: unknown };
    return typeof v === 'string' && Array.isArray(samples) ? v : undefined;
  } catch {
    return undefined;
  }
}

/**
 * History belongs to the page's origin, so a busy port is never swapped for another.
 * `runningVersion` is set when a helper already holds the port.
 */
export async function listen(
  server: Server,
  port: number,
): Promise<{ url: string; runningVersion?: string }> {
  try {
    await once(server.listen(port, HELPER_HOST), 'listening');
    return { url: urlOf((server.address() as AddressInfo).port) };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    const runningVersion = await helperVersionAt(urlOf(port));
    if (runningVersion) return { url: urlOf(port), runningVersion };
    throw new Error(
      `Port ${port} is in use by another program. Stop it, or choose a port with --port (each port has its own history).`,
    );
  }
}
