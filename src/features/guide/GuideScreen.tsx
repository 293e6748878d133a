import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useMode } from '@/shared/state/settings';
import { TickWarningCard } from '@/shared/ui/bites/TickWarningCard';
import { Deferred } from '@/shared/ui/page/Deferred';
import { TabScreen } from '@/shared/ui/page/TabScreen';

import { GenusList } from './components/GenusList';
import { ToolsCard } from './components/ToolsCard';
import { OTHER_TICKS } from './entries';
import { GENERA } from './genera';

export function GuideScreen() {
  const { t } = useTranslation();
  const mode = useMode();
  const page = useRef<ScrollView>(null);

  // The tick section opens on its warning, however far the mosquitoes were scrolled.
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [mode]);

  return (
    <TabScreen title={t('guide.title')} scrollRef={page}>
      {mode === 'tick' && <TickWarningCard />}
      <GenusList title={t(`guide.kinds.${mode}`)} genera={GENERA[mode].filter((genus) => !OTHER_TICKS.includes(genus))} />
      <Deferred key={mode}>
        {mode === 'tick' && <GenusList title={t('guide.otherTicks')} genera={OTHER_TICKS} />}
        <ToolsCard mode={mode} />
      </Deferred>
    </TabScreen>
  );
}
