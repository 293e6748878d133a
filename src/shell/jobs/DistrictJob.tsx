import { useEffect } from 'react';

import { districtKeyOf } from '@/shared/domain/district';
import { HOME_ID, type Place } from '@/shared/domain/place';
import { useDistrictLookup } from '@/shared/queries/location';
import { usePlaces } from '@/shared/queries/places';
import { put, useRecordWriter } from '@/shared/queries/records';
import { runInBackground } from '@/shared/state/background';
import { useOnline } from '@/shared/state/online';
import { updateSettings } from '@/shared/state/settings';
import { placesTable } from '@/shared/storage/places';

function DistrictLookup({ place }: { place: Place }) {
  const lookUpDistrict = useDistrictLookup();
  const write = useRecordWriter();

  useEffect(() => {
    // The place may be moved, edited or deleted while the geocoder is thinking.
    let wanted = true;
    const keep = (districtKey: string) =>
      place.id === HOME_ID ? updateSettings({ districtKey }) : write(put(placesTable, { ...place, districtKey }));

    lookUpDistrict(place)
      .then(async (found) => {
        if (wanted && found !== place.districtKey) await runInBackground(() => keep(found));
      })
      .catch(console.warn);
    return () => {
      wanted = false;
    };
  }, [place, lookUpDistrict, write]);

  return null;
}

/** A new home or place has only a grid key. This asks the geocoder for its locality, at once or when there is next a connection. */
export function DistrictJob() {
  const unnamed = usePlaces().filter((place) => place.districtKey === districtKeyOf(place, null));
  return useOnline() && unnamed.map((place) => <DistrictLookup key={place.id} place={place} />);
}
