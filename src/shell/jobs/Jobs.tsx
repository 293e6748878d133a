import { useBackground } from '@/shared/state/background';

import { DistrictJob } from './DistrictJob';
import { OutboxJob } from './OutboxJob';
import { ReminderJob } from './ReminderJob';
import { SavedAnswersJob } from './SavedAnswersJob';

/** The work that runs beside every screen. */
export function Jobs() {
  const halted = useBackground((background) => background.halted);
  if (halted) return null;

  return (
    <>
      <DistrictJob />
      <OutboxJob />
      <ReminderJob />
      <SavedAnswersJob />
    </>
  );
}
