import { useLocalSearchParams } from 'expo-router';

import { MapScreen } from '@/features/map/MapScreen';

export default function MapRoute() {
  const { drawer } = useLocalSearchParams<{ drawer?: string }>();
  return <MapScreen isDrawerOpen={drawer === 'open'} />;
}
