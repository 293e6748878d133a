export { MosquitoFirstAidScreen as default } from '@/features/first-aid/MosquitoFirstAidScreen';
