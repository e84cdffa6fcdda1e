/** How soon hardware that was plugged in or removed is noticed. */
const RESCAN_MS = 5000;

/** Keeps the result of a scan for a few seconds, or until it is asked for with another key. */
export function remember<T>(scan: () => T): (key?: string) => T {
  let last: { value: T; key: string | undefined; at: number } | undefined;
  return (key) => {
    const at = Date.now();
    if (!last || last.key !== key || Math.abs(at - last.at) >= RESCAN_MS) last = { value: scan(), key, at };
    return last.value;
  };
}
