export { BiteFormScreen as default } from '@/features/bites/BiteFormScreen';
