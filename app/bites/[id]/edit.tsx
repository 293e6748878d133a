import { useLocalSearchParams } from 'expo-router';

import { BiteFormScreen } from '@/features/bites/BiteFormScreen';
import { WithBite } from '@/features/bites/WithBite';

export default function EditBiteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithBite id={id} screen={BiteFormScreen} />;
}
