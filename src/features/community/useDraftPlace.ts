import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { metresBetween } from '@/shared/domain/distance';
import { useHome } from '@/shared/queries/home';
import { useDistrictLookup, useLocate } from '@/shared/queries/location';
import { updateDraft, useDraft } from '@/shared/state/draft';
import { cellOf, roundPoint } from '@stillgrass/contract/point';
import { postPointOf } from '@stillgrass/contract/posts';

import { districtNameOf } from './postPlace';

/** A published point this close gives the user's home away. */
const AT_HOME_M = 200;

/** A post belongs to the point that was chosen for it, or else to where the user stands, or else to home. */
export function useDraftPlace() {
  const queryClient = useQueryClient();
  const home = useHome();
  const locate = useLocate();
  const lookUpDistrict = useDistrictLookup();
  const point = useDraft((draft) => draft.point);
  const locating = useMutation({ mutationFn: () => locate() });
  const { data: here } = useQuery({ queryKey: ['draft', 'position'], queryFn: () => locate({ ask: false }), gcTime: 0 });

  const spot = point ?? here?.point ?? home;
  const isAtHome = metresBetween(spot, home) <= AT_HOME_M;
  const districtQuery = queryOptions({
    queryKey: ['draft', 'district', isAtHome ? home.districtKey : roundPoint(spot, 100)],
    queryFn: () => (isAtHome ? home.districtKey : lookUpDistrict(spot)),
    gcTime: 0,
  });
  const { data: districtKey } = useQuery(districtQuery);

  return {
    location: {
      point,
      isAtHome,
      districtName: districtKey ? districtNameOf(districtKey) : null,
      finding: locating.isPending,
      failure: locating.data?.failure,
      onMove: (moved: typeof point) => updateDraft({ point: moved }),
      onToggle(isOn: boolean) {
        if (isOn) return locating.mutate(undefined, { onSuccess: (found) => updateDraft({ point: postPointOf(found.point ?? home) }) });
        // Also drops a position that is still on its way.
        locating.reset();
        updateDraft({ point: null });
      },
    },
    settlePlace: async () => ({
      districtKey: await queryClient.ensureQueryData(districtQuery),
      cell: cellOf(isAtHome ? home : spot),
      ...(point ? postPointOf(point) : { lat: null, lon: null }),
    }),
  };
}
