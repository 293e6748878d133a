export { CompareScreen as default } from '@/features/guide/CompareScreen';
