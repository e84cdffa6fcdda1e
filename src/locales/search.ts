/** Case, accents and punctuation do not count, so "wifi" finds "Wi-Fi". */
function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’"“”.,?!:;()-]/g, '')
    .toLowerCase();
}

export function holdsEveryWord(text: string, query: string): boolean {
  const folded = fold(text);
  return fold(query)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}
