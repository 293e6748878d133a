import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { usePlaces, usePlannedOutings, type PlannedOuting } from '@/shared/queries/places';
import { BulletList } from '@/shared/ui/BulletList';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/page/Screen';
import { PageTitle } from '@/shared/ui/page/TabScreen';
import { LinkRow } from '@/shared/ui/rows/LinkRow';
import { Text } from '@/shared/ui/Text';

import { BeforeYouGoCard } from './components/BeforeYouGoCard';
import { OutingEstimate } from './components/OutingEstimate';
import { useOuting } from './useOuting';

type Props = { id: string };

function OutingDetail({ outing }: { outing: PlannedOuting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { week, reminders, cancel } = useOuting(outing);

  return (
    <>
      <PageTitle title={outing.place.name} subtitle={format.date(outing.date, 'long')} />
      {outing.date >= week.today && (
        <>
          <OutingEstimate week={week} date={outing.date} />
          <BeforeYouGoCard />
        </>
      )}
      <Card title={t('places.outing.reminders')}>
        {reminders.length > 0 ? (
          <BulletList icon="notifications-outline" items={reminders.map(({ fireAt }) => format.dateTime(fireAt))} />
        ) : (
          <Text muted>{t('places.outing.noReminders')}</Text>
        )}
        <LinkRow
          icon="body-outline"
          label={t('places.bodyCheck.title')}
          onPress={() => router.navigate(`/outings/${outing.id}/body-check`)}
        />
      </Card>
      <Button variant="danger" icon="trash-outline" label={t('places.outing.cancel')} busy={cancel.busy} onPress={cancel.run} />
    </>
  );
}

export function OutingScreen({ id }: Props) {
  const { t } = useTranslation();
  const outings = usePlannedOutings();
  // Fixed on opening, so that a cancelled outing stays in view while the screen slides away.
  const [outing] = useState(() => outings.find((each) => each.id === id));
  const place = usePlaces().find((each) => each.id === outing?.placeId);
  const plan = { label: t('places.outing.plan'), onPress: () => router.replace('/outings/new') };

  return (
    <Screen title={t('places.outing.title')}>
      {outing && place ? (
        <OutingDetail outing={{ ...outing, place }} />
      ) : (
        <EmptyState icon="trail-sign-outline" title={t('places.outing.gone')} action={plan} />
      )}
    </Screen>
  );
}
