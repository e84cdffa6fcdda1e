import '@/locales/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { FaqScreen } from './faq-screen';
import { PrivacyScreen } from './privacy-screen';

jest.mock('expo-router', () => ({ router: {} }));

const questions = () => screen.queryAllByRole('button', { name: /\?$/ });
const type = (text: string) => fireEvent.changeText(screen.getByTestId('faq-search'), text);

it('opens and closes an answer', () => {
  render(<FaqScreen />);
  expect(questions().length).toBeGreaterThanOrEqual(15);
  fireEvent.press(screen.getByTestId('faq-restore'));
  expect(screen.getByTestId('faq-restore')).toBeExpanded();
  expect(screen.getByText(/tap Restore Purchases/)).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('faq-restore'));
  expect(screen.queryByText(/tap Restore Purchases/)).toBeNull();
});

it.each([
  ['  CARRIER   usage ', 'carrier'],
  ['wifi', 'carrier'],
  ['airpods', 'bluetooth'],
  ['Hélper?', 'helper'],
])('puts the best answer to "%s" first', (query, id) => {
  render(<FaqScreen />);
  type(query);
  expect(questions()[0].props.testID).toBe(`faq-${id}`);
});

it('offers a way back when nothing matches', () => {
  render(<FaqScreen />);
  type('[*\\');
  expect(questions()).toEqual([]);
  fireEvent.press(screen.getByText('Show all questions'));
  expect(questions().length).toBeGreaterThanOrEqual(15);
});

it('shows the privacy text', () => {
  render(<PrivacyScreen />);
  expect(screen.getByText(/no account, no analytics/)).toBeOnTheScreen();
});
