export { TickFirstAidScreen as default } from '@/features/first-aid/TickFirstAidScreen';
