export { PlaceFormScreen as default } from '@/features/places/PlaceFormScreen';
