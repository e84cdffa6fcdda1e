import { holdsEveryWord } from '@/locales/search';

export interface Entry {
  id: string;
  question: string;
  answer: string;
}

/** The entries that hold every word, those that hold them in the question first. */
export function search(entries: readonly Entry[], query: string): Entry[] {
  const matches = (text: string) => holdsEveryWord(text, query);
  const found = entries.filter(({ question, answer }) => matches(`${question} ${answer}`));
  return found.sort((a, b) => Number(matches(b.question)) - Number(matches(a.question)));
}
