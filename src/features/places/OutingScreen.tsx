import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { usePlannedOutings, type PlannedOuting } from '@/shared/queries/places';
import { put, remove, useRecordWriter } from '@/shared/queries/records';
import { showToast } from '@/shared/state/toast';
import { outingsTable } from '@/shared/storage/outings';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { goBack } from '@/shared/ui/goBack';
import { LinkRow } from '@/shared/ui/LinkRow';
import { Screen } from '@/shared/ui/Screen';
import { PageTitle } from '@/shared/ui/TabScreen';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

import { BeforeYouGoCard } from './components/BeforeYouGoCard';
import { OutingEstimate } from './components/OutingEstimate';
import { useOutingWeek } from './useOutingWeek';

type Props = { id: string };

function OutingDetail({ outing: { place, ...outing } }: { outing: PlannedOuting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useRecordWriter();
  const week = useOutingWeek(place);

  const restore = useAction(() => write(put(outingsTable, outing)));
  const cancel = useAction(async () => {
    await write(remove(outingsTable, outing.id));
    showToast({ message: t('places.outing.cancelled'), action: { label: t('common.action.undo'), onPress: restore.run } });
    goBack();
  });

  return (
    <>
      <PageTitle title={place.name} subtitle={format.date(outing.date, 'long')} />
      {outing.date >= week.today && (
        <>
          <OutingEstimate week={week} date={outing.date} />
          <BeforeYouGoCard />
        </>
      )}
      <Card title={t('places.outing.reminders')}>
        <Text>{t('places.outing.remindersHelp')}</Text>
        <LinkRow
          icon="body-outline"
          label={t('places.bodyCheck.title')}
          onPress={() => router.navigate(`/outings/${outing.id}/body-check`)}
        />
      </Card>
      <Button variant="danger" label={t('places.outing.cancel')} busy={cancel.busy} onPress={cancel.run} />
    </>
  );
}

export function OutingScreen({ id }: Props) {
  const { t } = useTranslation();
  const outings = usePlannedOutings();
  // Fixed on opening, so that a cancelled outing stays in view while the screen slides away.
  const [outing] = useState(() => outings.find((each) => each.id === id));
  const plan = { label: t('places.outing.plan'), onPress: () => router.replace('/outings/new') };

  return (
    <Screen title={t('places.outing.title')}>
      {outing ? <OutingDetail outing={outing} /> : <EmptyState icon="trail-sign-outline" title={t('places.outing.gone')} action={plan} />}
    </Screen>
  );
}
