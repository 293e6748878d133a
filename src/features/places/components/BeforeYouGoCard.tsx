import { useTranslation } from 'react-i18next';

import { BEFORE_YOU_GO_ITEMS, type ChecklistItemId } from '@/shared/domain/checklist';
import { Card } from '@/shared/ui/Card';
import type { IconName } from '@/shared/ui/Icon';
import { RowText } from '@/shared/ui/rows/RowText';
import { Row } from '@/shared/ui/Stack';

const ICONS: Partial<Record<ChecklistItemId, IconName>> = { clothes: 'shirt-outline', repellent: 'flask-outline', paths: 'walk-outline' };

export function BeforeYouGoCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('places.outing.before')}>
      {BEFORE_YOU_GO_ITEMS.map(({ id }) => (
        <Row key={id} accessible gap="md" align="flex-start">
          <RowText icon={ICONS[id]} label={t(`checklist.items.${id}.title`)} help={t(`checklist.items.${id}.help`)} />
        </Row>
      ))}
    </Card>
  );
}
