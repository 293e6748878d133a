import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Stack';

const share = { flexGrow: 1 };

export const BiteButtons = memo(function BiteButtons() {
  const { t } = useTranslation();

  return (
    <Row wrap>
      <Button icon="add" label={t('bites.log')} style={share} onPress={() => router.navigate('/bites/new')} />
      <Button variant="secondary" icon="journal-outline" label={t('bites.title')} style={share} onPress={() => router.navigate('/bites')} />
    </Row>
  );
});
