import { MINUTE } from '@/metrics/time';

const RETRY_MS = MINUTE;

interface Waiter {
  resolve(reply: string): void;
  reject(error: Error): void;
}

/** A WebSocket on which the helper answers each message in turn. */
export function createHelperSocket(url: string) {
  let line: { socket: WebSocket; waiters: Waiter[]; isOpen: boolean; drop(): void } | undefined;
  let failedAt = -Infinity;

  /** Does nothing if there is a socket already, or if one could not be opened a moment ago. */
  function open() {
    if (line || Math.abs(Date.now() - failedAt) < RETRY_MS) return;
    failedAt = Date.now();
    const socket = new WebSocket(url);
    const own = {
      socket,
      waiters: [] as Waiter[],
      isOpen: false,
      drop() {
        if (line !== own) return;
        line = undefined;
        socket.close();
        for (const waiter of own.waiters) waiter.reject(new Error('The helper stopped answering.'));
      },
    };
    socket.onopen = () => {
      own.isOpen = true;
      failedAt = -Infinity;
    };
    socket.onmessage = ({ data }) => own.waiters.shift()?.resolve(String(data));
    socket.onerror = socket.onclose = own.drop;
    line = own;
  }

  /** Undefined unless the socket is open. An abort drops the socket, so a late reply is never mistaken. */
  function ask(request: string, signal: AbortSignal): Promise<string> | undefined {
    if (!line?.isOpen) return undefined;
    const { socket, waiters, drop } = line;
    signal.addEventListener('abort', drop);
    return new Promise((resolve, reject) => {
      waiters.push({ resolve, reject });
      socket.send(request);
    });
  }

  return { open, ask };
}
