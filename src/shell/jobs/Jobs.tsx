import { useBackground } from '@/shared/state/background';

import { DistrictJob } from './DistrictJob';

/** The work that runs beside every screen. */
export function Jobs() {
  const halted = useBackground((background) => background.halted);
  if (halted) return null;

  return (
    <>
      <DistrictJob />
    </>
  );
}
