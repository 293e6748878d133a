import { useEffect } from 'react';

import { districtKeyOf } from '@/shared/domain/district';
import { useHome } from '@/shared/queries/home';
import { useDistrictLookup } from '@/shared/queries/location';
import { useOnline } from '@/shared/state/online';
import { updateSettings } from '@/shared/state/settings';

/** A new home has only a grid key. This asks the geocoder for its locality, at once or when there is next a connection. */
export function DistrictJob() {
  const { lat, lon, districtKey } = useHome();
  const online = useOnline();
  const lookUpDistrict = useDistrictLookup();

  useEffect(() => {
    if (!online || districtKey !== districtKeyOf({ lat, lon }, null)) return;

    let wanted = true;
    lookUpDistrict({ lat, lon }).then(async (found) => {
      if (wanted && found !== districtKey) await updateSettings({ districtKey: found });
    });
    return () => {
      wanted = false;
    };
  }, [online, lat, lon, districtKey, lookUpDistrict]);

  return null;
}
