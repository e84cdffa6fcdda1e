import open from 'open';

/** On a machine with no browser, the printed address is enough. */
export async function openBrowser(url: string): Promise<void> {
  const launcher = await open(url).catch(() => undefined);
  launcher?.on('error', () => undefined);
}
