import { useTranslation } from 'react-i18next';

import { phoneDateAt } from '@/shared/domain/calendar';
import { HOME_ID, type Place } from '@/shared/domain/place';
import { useFormat } from '@/shared/i18n/useFormat';
import type { WeatherStatus } from '@/shared/queries/risk';
import { useNow } from '@/shared/state/clock';
import { IconButton } from '@/shared/ui/IconButton';
import { PageTitle } from '@/shared/ui/page/TabScreen';
import { Row, Stack } from '@/shared/ui/Stack';

type Props = { place: Place; timeZone?: string; status: WeatherStatus };

export function TodayTitle({ place, timeZone, status }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const timeThere = format.dateTime(now, timeZone);
  const subtitle = timeThere === format.dateTime(now) ? format.date(phoneDateAt(now), 'long') : t('today.localTime', { time: timeThere });

  return (
    <Row>
      <Stack fill>
        <PageTitle title={place.id === HOME_ID ? t('common.today') : place.name} subtitle={subtitle} />
      </Stack>
      <IconButton icon="refresh" label={t('today.refresh')} busy={status.fetching} onPress={status.refresh} />
    </Row>
  );
}
