import { useLocalSearchParams } from 'expo-router';

import { PostScreen } from '@/features/community/PostScreen';

export default function PostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostScreen id={id} />;
}
