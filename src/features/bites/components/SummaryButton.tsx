import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';

type Props = { biteId: string };

export function SummaryButton({ biteId }: Props) {
  const { t } = useTranslation();
  return (
    <Button icon="document-text-outline" label={t('bites.summary.title')} onPress={() => router.navigate(`/bites/${biteId}/summary`)} />
  );
}
