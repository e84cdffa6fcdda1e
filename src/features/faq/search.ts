export interface Entry {
  id: string;
  question: string;
  answer: string;
}

/** Case, accents and punctuation do not count, so "wifi" finds "Wi-Fi". */
function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’"“”.,?!:;()-]/g, '')
    .toLowerCase();
}

/** The entries that hold every word, those that hold them in the question first. */
export function search(entries: readonly Entry[], query: string): Entry[] {
  const words = fold(query).split(/\s+/);
  const matches = (text: string) => words.every((word) => fold(text).includes(word));
  const found = entries.filter(({ question, answer }) => matches(`${question} ${answer}`));
  return found.sort((a, b) => Number(matches(b.question)) - Number(matches(a.question)));
}
