import { router } from 'expo-router';

import { Trouble } from '@/shell/Trouble';

export default function NotFoundRoute() {
  return <Trouble kind="missing" onRecover={() => router.dismissTo('/')} />;
}
