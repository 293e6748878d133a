export { BiteLogScreen as default } from '@/features/bites/BiteLogScreen';
