export { FaqScreen as default } from '@/features/faq/faq-screen';
