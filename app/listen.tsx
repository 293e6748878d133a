export { ListenScreen as default } from '@/features/listen/ListenScreen';
