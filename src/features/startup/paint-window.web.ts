import type { Theme } from '@/constants/theme';

const sheet = document.head.appendChild(document.createElement('style'));

/** Left alone, a browser draws wide white scrollbars on any page. */
export function paintWindow({ scheme, page, faint }: Theme): void {
  sheet.textContent = `
    :root { color-scheme: ${scheme}; background: ${page}; scrollbar-color: ${faint} transparent }
    * { scrollbar-width: thin }`;
}
