import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistGroup, ChecklistItem, ChecklistItemId } from '@/shared/domain/checklist';
import { Card } from '@/shared/ui/Card';
import { CheckRow } from '@/shared/ui/rows/CheckRow';

type Props = { group: ChecklistGroup; done: ChecklistItem[]; onToggle(id: ChecklistItemId, isDone: boolean): void };
type ItemProps = Pick<Props, 'onToggle'> & { id: ChecklistItemId; isDone: boolean };

export function GroupCard({ group, done, onToggle }: Props) {
  const { t } = useTranslation();
  const isWeekly = group.items.every(({ recurring }) => recurring);

  return (
    <Card title={t(`checklist.groups.${group.id}`)} aside={isWeekly && t('checklist.weekly')}>
      {group.items.map((item) => (
        <ItemRow key={item.id} id={item.id} isDone={done.includes(item)} onToggle={onToggle} />
      ))}
    </Card>
  );
}

const ItemRow = memo(function ItemRow({ id, isDone, onToggle }: ItemProps) {
  const { t } = useTranslation();

  return (
    <CheckRow
      label={t(`checklist.items.${id}.title`)}
      help={t(`checklist.items.${id}.help`)}
      checked={isDone}
      onChange={(checked) => onToggle(id, checked)}
    />
  );
});
