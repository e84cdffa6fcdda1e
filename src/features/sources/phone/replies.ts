import * as v from 'valibot';

// What the Swift and Kotlin return. Swift leaves out a value that it lacks, and Kotlin sends null.

const number = v.pipe(v.number(), v.finite());
const count = v.pipe(number, v.minValue(0));
const fileText = v.nullish(v.string());

/** The reply to `read`: each part is in `values`, or in `errors` with the system's reason. */
export const readReply = v.object({
  clock: v.unknown(),
  values: v.record(v.string(), v.unknown()),
  errors: v.record(v.string(), v.string()),
});

const sizes = v.object({ totalBytes: v.pipe(number, v.minValue(1)), availableBytes: count });
const thermal = v.object({ level: count });
const ticks = v.object({ user: count, system: count, idle: count, nice: count });
const devices = v.optional(v.array(v.object({ id: v.string(), name: v.nullish(v.string()) })), []);

export const IOS = {
  clock: v.object({ elapsedNanos: count, wallSeconds: number, bootSession: v.optional(v.string()) }),
  cpu: v.object({ total: ticks, cores: v.array(ticks) }),
  thermal,
  memory: v.object({
    totalBytes: count,
    pageBytes: count,
    internalPages: count,
    externalPages: count,
    purgeablePages: count,
    wiredPages: count,
    compressorPages: count,
    swapTotalBytes: v.optional(count),
    swapUsedBytes: v.optional(count),
  }),
  diskSpace: sizes,
  network: v.object({
    interfaces: v.array(
      v.object({
        name: v.string(),
        ifType: count,
        mtu: count,
        rxBytes: count,
        txBytes: count,
        rxPackets: count,
        txPackets: count,
      }),
    ),
    wiredNames: v.array(v.string()),
  }),
  bluetooth: v.object({ authorization: count, state: v.optional(count), devices }),
};

/** -1 where the system does not keep the counter. */
const traffic = { rxBytes: number, txBytes: number };
const usage = v.nullish(v.object({ rx: count, tx: count }));

export const ANDROID = {
  clock: v.object({ bootCount: number, elapsedMs: count, awakeMs: count }),
  cpu: v.object({
    cores: v.array(v.object({ online: fileText, kilohertz: fileText, idleMicros: v.array(v.string()) })),
  }),
  thermal,
  cpuTemp: v.object({ zones: v.array(v.object({ type: v.string(), temp: fileText })) }),
  gpu: v.object({ percent: fileText, busyAndTotal: fileText }),
  memory: v.union([v.object({ meminfo: v.string() }), sizes]),
  diskSpace: sizes,
  network: v.union([
    v.object({
      interfaces: v.array(
        v.object({
          name: v.string(),
          transport: count,
          ...traffic,
          firstSeen: v.object({ bootCount: number, ...traffic }),
        }),
      ),
    }),
    // Before Android 12: the whole device's totals, and the transports that are up.
    v.object({ transports: v.array(count), ...traffic }),
  ]),
  battery: v.object({ cycles: v.nullish(number) }),
  bluetooth: v.object({ enabled: v.optional(v.boolean()), devices, audioDevices: devices }),
  usage: v.object({ wifi: usage, cellular: usage }),
};

export type IosReply<Name extends keyof typeof IOS> = v.InferOutput<(typeof IOS)[Name]>;
export type AndroidReply<Name extends keyof typeof ANDROID> = v.InferOutput<(typeof ANDROID)[Name]>;
