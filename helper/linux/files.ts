import { closeSync, existsSync, openSync, readdirSync, readlinkSync, readSync } from 'node:fs';

/** /proc and /sys, by absolute path. Whatever cannot be read is undefined or empty. */
export interface Files {
  text(path: string): string | undefined;
  number(path: string): number | undefined;
  list(path: string): string[];
  exists(path: string): boolean;
  /** Where a symbolic link leads. */
  target(path: string): string;
}

const WHOLE_NUMBER = /^-?\d{1,20}$/;

function orUndefined<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

let buffer = Buffer.allocUnsafeSlow(16 * 1024);

/** `readFileSync` leaves garbage in V8's old generation on every call, and a day of that grows the heap. */
function readFromStart(descriptor: number): string {
  for (let length = 0; ;) {
    const count = readSync(descriptor, buffer, length, buffer.length - length, length);
    if (count === 0) return buffer.toString('utf8', 0, length);
    length += count;
    if (length === buffer.length) buffer = Buffer.concat([buffer], length * 2);
  }
}

export function createFiles(root = ''): Files {
  const held = new Map<string, number>();
  function read(path: string): string {
    const descriptor = held.get(path) ?? openSync(root + path, 'r');
    // The kernel writes a /proc file anew on each read. Any other may be replaced while the helper runs.
    if (!root && path.startsWith('/proc/')) held.set(path, descriptor);
    try {
      return readFromStart(descriptor);
    } finally {
      if (!held.has(path)) closeSync(descriptor);
    }
  }
  const text = (path: string) => orUndefined(() => read(path).trim());
  const exists = (path: string) => existsSync(root + path);
  return {
    text,
    number(path) {
      const digits = text(path) ?? '';
      return WHOLE_NUMBER.test(digits) ? Number(digits) : undefined;
    },
    // Absent hardware is the usual case, and a thrown error costs more than a look.
    list: (path) => (exists(path) && orUndefined(() => readdirSync(root + path).sort())) || [],
    exists,
    target: (path) => orUndefined(() => readlinkSync(root + path)) ?? '',
  };
}

/** Whether a disk's or an interface's folder in /sys stands for a real device, not one that the kernel made up. */
export function hasHardware(files: Files, folder: string): boolean {
  return files.exists(`${folder}/device`) || /devices\/(?!virtual\/)/.test(files.target(folder));
}
