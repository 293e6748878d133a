export { MoveHomeScreen as default } from '@/features/settings/MoveHomeScreen';
