/**
 * Milliseconds since boot. The system's uptime includes sleep but moves in steps of `stepMs`, too coarse
 * for a rate; the process's clock is fine but stops in sleep. This runs on the second and follows the first.
 */
export function createElapsed(stepMs: number): (uptimeSeconds: number) => number {
  let offset = Infinity;
  let lastUptime: number | undefined;
  return (uptimeSeconds) => {
    const now = Number(process.hrtime.bigint()) / 1e6;
    const measured = uptimeSeconds * 1000 - now;
    if (uptimeSeconds !== lastUptime && Math.abs(measured - offset) > 3 * stepMs) offset = measured;
    lastUptime = uptimeSeconds;
    return Math.round(now + offset);
  };
}
