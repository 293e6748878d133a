import { useLocalSearchParams } from 'expo-router';

import { BiteSummaryScreen } from '@/features/bites/BiteSummaryScreen';
import { WithBite } from '@/features/bites/WithBite';

export default function BiteSummaryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithBite id={id} screen={BiteSummaryScreen} />;
}
