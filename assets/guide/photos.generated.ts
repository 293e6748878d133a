// Written by `npm run guide:photos`.
import type { GuidePhoto } from '@/features/guide/photo';

export const GUIDE_PHOTOS: GuidePhoto[] = [
];
