import { useTranslation } from 'react-i18next';

import { BEFORE_YOU_GO_ITEMS } from '@/shared/domain/checklist';
import { Card } from '@/shared/ui/Card';
import { RowText } from '@/shared/ui/RowText';
import { Row } from '@/shared/ui/Stack';

export function BeforeYouGoCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('places.outing.before')}>
      {BEFORE_YOU_GO_ITEMS.map(({ id }) => (
        <Row key={id} accessible gap="md" align="flex-start">
          <RowText icon="shield-outline" label={t(`checklist.items.${id}.title`)} help={t(`checklist.items.${id}.help`)} />
        </Row>
      ))}
    </Card>
  );
}
