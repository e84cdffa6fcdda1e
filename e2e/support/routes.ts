const GROUPS = ['disk', 'processor', 'memory', 'network', 'battery', 'bluetooth', 'graphics', 'fans'];

/** Every screen. */
export const ROUTES = [
  '/',
  ...GROUPS.map((group) => `/metric/${group}`),
  ...['/bluetooth', '/status-bar', '/widgets', '/settings', '/metric-settings/ram', '/cards'],
  ...['/helper-setup', '/sensors', '/pro', '/faq', '/privacy', '/nowhere'],
];
