import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { CHECKLIST_GROUPS } from '@/shared/domain/checklist';
import { TabScreen } from '@/shared/ui/page/TabScreen';
import type { Mode } from '@stillgrass/contract/mode';

import { BiteButtons } from './components/BiteButtons';
import { GroupCard } from './components/GroupCard';
import { ProtectionCard } from './components/ProtectionCard';
import { useChecklist } from './useChecklist';

export function ChecklistScreen() {
  const { t } = useTranslation();
  const { mode, done, total, canReset, toggle, resetWeekly } = useChecklist();
  // The first group nearly fills the screen, so the others follow it by a frame.
  const groups = useDeferredValue<Mode | null>(mode, null) === mode ? CHECKLIST_GROUPS[mode] : CHECKLIST_GROUPS[mode].slice(0, 1);

  return (
    <TabScreen title={t('common.tabs.checklist')} subtitle={t(`checklist.subtitle.${mode}`)}>
      <ProtectionCard done={done.length} total={total} canReset={canReset} onReset={resetWeekly} />
      {mode === 'tick' && <BiteButtons />}
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} done={done} onToggle={toggle} />
      ))}
    </TabScreen>
  );
}
