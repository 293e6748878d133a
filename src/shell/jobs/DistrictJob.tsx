import { useEffect } from 'react';

import { districtKeyOf, type District } from '@/shared/domain/district';
import { HOME_ID, type Place } from '@/shared/domain/place';
import { useDistrictLookup } from '@/shared/queries/location';
import { usePlaces } from '@/shared/queries/places';
import { useRecordWriter, type Change } from '@/shared/queries/records';
import { runInBackground } from '@/shared/state/background';
import { useOnline } from '@/shared/state/online';
import { updateSettings } from '@/shared/state/settings';
import { placesTable, setDistrictOf } from '@/shared/storage/places';

/** Not a `put`, which would undo a deletion or an edit that is being saved at this moment. */
function nameDistrict(place: Place, districtKey: string): Change {
  return {
    table: placesTable.name,
    statements: [setDistrictOf(place, districtKey)],
    applyTo: (places) => places.map((each) => (each === place ? { ...place, districtKey } : each)),
  };
}

function DistrictLookup({ place }: { place: Place }) {
  const lookUpDistrict = useDistrictLookup();
  const write = useRecordWriter();

  useEffect(() => {
    // The place may be moved, edited or deleted while the geocoder is thinking.
    let wanted = true;
    const keep = (district: District) =>
      place.id === HOME_ID ? updateSettings(district) : write(nameDistrict(place, district.districtKey));

    lookUpDistrict(place)
      .then(async (found) => {
        if (wanted && found.districtKey !== place.districtKey) await runInBackground(() => keep(found));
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
