/** `npm test` and `npm run bench` set CHROMIUM_PATH. Without it Playwright uses its own download. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH, args: ['--disable-quic'] };
