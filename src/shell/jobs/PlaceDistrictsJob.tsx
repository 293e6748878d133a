import { useEffect } from 'react';

import { districtKeyOf } from '@/shared/domain/district';
import type { Place } from '@/shared/domain/place';
import { useDistrictLookup } from '@/shared/queries/location';
import { put, useRecordReader, useRecords, useRecordWriter } from '@/shared/queries/records';
import { runInBackground } from '@/shared/state/background';
import { useOnline } from '@/shared/state/online';
import { placesTable } from '@/shared/storage/places';

function DistrictLookup({ place }: { place: Place }) {
  const lookUpDistrict = useDistrictLookup();
  const read = useRecordReader();
  const write = useRecordWriter();

  useEffect(() => {
    async function keep(districtKey: string) {
      // The place may have been edited or deleted while the geocoder was thinking.
      const isUnchanged = (await read(placesTable)).includes(place);
      if (isUnchanged && districtKey !== place.districtKey) await write(put(placesTable, { ...place, districtKey }));
    }
    lookUpDistrict(place)
      .then((found) => runInBackground(() => keep(found)))
      .catch(console.warn);
  }, [place, lookUpDistrict, read, write]);

  return null;
}

/** A place is saved at once under its grid key. This asks the geocoder for its locality whenever there is a connection. */
export function PlaceDistrictsJob() {
  const unnamed = useRecords(placesTable).filter((place) => place.districtKey === districtKeyOf(place, null));
  return useOnline() && unnamed.map((place) => <DistrictLookup key={place.id} place={place} />);
}
