export { BlockedAuthorsScreen as default } from '@/features/settings/blocked/BlockedAuthorsScreen';
