import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBiteLog } from '@/shared/queries/bites';
import { Card } from '@/shared/ui/Card';
import { LinkRow } from '@/shared/ui/rows/LinkRow';

import { BiteRow } from './BiteRow';

const MOST_SHOWN = 3;

/** The most pressing open bites. Draws nothing when none is open. */
export const OpenBites = memo(function OpenBites() {
  const { t } = useTranslation();
  const { open } = useBiteLog();
  if (open.length === 0) return null;
  const more = open.length > MOST_SHOWN ? t('bites.more', { count: open.length - MOST_SHOWN }) : undefined;

  return (
    <Card caption={t('bites.group.open')}>
      {open.slice(0, MOST_SHOWN).map((bite) => (
        <BiteRow key={bite.id} bite={bite} />
      ))}
      <LinkRow icon="journal-outline" label={t('bites.title')} help={more} onPress={() => router.navigate('/bites')} />
    </Card>
  );
});
