import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { metresBetween } from '@/shared/domain/distance';
import { useHome } from '@/shared/queries/home';
import { useDistrictLookup, useLocate } from '@/shared/queries/location';
import { updateDraft, useDraft } from '@/shared/state/draft';
import { useSettings } from '@/shared/state/settings';
import { cellOf, roundPoint, type Point } from '@stillgrass/contract/point';
import { postPointOf } from '@stillgrass/contract/posts';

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
  const homeDistrict = { districtKey: home.districtKey, districtName: useSettings((settings) => settings.districtName) };

  const positionQuery = queryOptions({
    queryKey: ['draft', 'position'],
    queryFn: async () => (await locate({ ask: false })).point,
    // Coming back from the camera must not trade a good fix for none.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: 0,
  });

  function placeOf(chosenOrFound: Point | null) {
    const isAtHome = !chosenOrFound || metresBetween(chosenOrFound, home) <= AT_HOME_M;
    const spot = isAtHome ? home : chosenOrFound;
    const districtQuery = queryOptions({
      queryKey: ['draft', 'district', isAtHome ? homeDistrict : roundPoint(spot, 100)],
      queryFn: () => (isAtHome ? homeDistrict : lookUpDistrict(spot)),
      gcTime: 0,
    });
    return { isAtHome, cell: cellOf(spot), districtQuery };
  }

  const { data: here = null } = useQuery(positionQuery);
  const { isAtHome, districtQuery } = placeOf(point ?? here);
  const { data: district } = useQuery(districtQuery);

  return {
    location: {
      point,
      isAtHome,
      districtName: district?.districtName ?? null,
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
    /** Waits for a position that is still on its way, so that a quick post from the forest is not filed under home. */
    async settlePlace() {
      const settled = placeOf(point ?? (await queryClient.ensureQueryData(positionQuery)));
      const { districtKey } = await queryClient.ensureQueryData(settled.districtQuery);
      return { districtKey, cell: settled.cell, ...(point ? postPointOf(point) : { lat: null, lon: null }) };
    },
  };
}
