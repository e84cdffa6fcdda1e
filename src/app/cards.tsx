export { CardsScreen as default } from '@/features/settings/cards-screen';
