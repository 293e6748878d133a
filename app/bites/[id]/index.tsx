import { useLocalSearchParams } from 'expo-router';

import { BiteScreen } from '@/features/bites/BiteScreen';
import { WithBite } from '@/features/bites/WithBite';

export default function BiteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithBite id={id} screen={BiteScreen} />;
}
