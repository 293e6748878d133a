import { useLocalSearchParams } from 'expo-router';

import { hasEntry } from '@/features/guide/entries';
import { EntryScreen } from '@/features/guide/EntryScreen';
import { ReturnTo } from '@/shared/ui/page/ReturnTo';

export default function GuideEntryRoute() {
  const genus = useLocalSearchParams<{ genus: string }>().genus.toLowerCase();
  return hasEntry(genus) ? <EntryScreen genus={genus} /> : <ReturnTo href="/guide" />;
}
