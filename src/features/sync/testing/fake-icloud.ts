type Listener = (event: { reason: string; changedKeys: string[] }) => void;

/**
 * iCloud behind the library's native modules, so that the library's own JavaScript runs, with its checks of key length
 * and quota. Each device has a copy. The server keeps whichever write reaches it last.
 */
export function fakeICloud() {
  const server = new Map<string, string>();
  const devices: ReturnType<typeof addDevice>[] = [];

  function addDevice() {
    const copy = new Map<string, string>();
    const unsent = new Set<string>();
    const listeners: Listener[] = [];
    const changed = (key: string) => {
      unsent.add(key);
      if (!cloud.isDelayed) devices.forEach((one) => (device.exchange(), one.exchange()));
    };
    const device = {
      emit: (reason: string, changedKeys: string[] = []) =>
        listeners.forEach((listener) => listener({ reason, changedKeys })),
      /** Uploads this device's writes, and downloads the rest. */
      exchange(): void {
        if (!cloud.isSignedIn) return;
        for (const key of unsent) {
          if (copy.has(key)) server.set(key, copy.get(key)!);
          else server.delete(key);
        }
        unsent.clear();
        const news = [...new Set([...server.keys(), ...copy.keys()])].filter(
          (key) => server.get(key) !== copy.get(key),
        );
        copy.clear();
        server.forEach((value, key) => copy.set(key, value));
        if (news.length > 0) device.emit('server_change', news);
      },
      modules: {
        CloudStorageKVStore: {
          kvGetItem: async (key: string) => copy.get(key) ?? null,
          kvGetAllItems: async () => [...copy].map(([key, value]) => ({ key, value })),
          kvSetItem: async (key: string, value: string) => (copy.set(key, value), changed(key)),
          kvRemoveItem: async (key: string) => (copy.delete(key), changed(key)),
          kvSync: async () => (cloud.isDelayed || device.exchange(), true),
          onKVStoreChangedExternally: (listener: Listener) => (listeners.push(listener), { remove() {} }),
        },
        CloudStorageCloudKit: { isCloudAvailable: async () => cloud.isSignedIn },
      } as Record<string, unknown>,
    };
    return device;
  }

  const cloud = {
    server,
    isSignedIn: true,
    /** Nothing moves until a device's `exchange`. */
    isDelayed: false,
    /** Starts a fresh module registry in which the library is linked to a new device. */
    bootDevice() {
      const device = addDevice();
      devices.push(device);
      jest.resetModules();
      const registry = require('react-native').TurboModuleRegistry;
      const { get } = registry;
      jest.spyOn(registry, 'get').mockImplementation((name) => device.modules[name as string] ?? get(name));
      return device;
    },
  };
  return cloud;
}
