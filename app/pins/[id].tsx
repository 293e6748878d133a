import { useLocalSearchParams } from 'expo-router';

import { PinScreen } from '@/features/map/PinScreen';

export default function PinRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PinScreen id={id} />;
}
