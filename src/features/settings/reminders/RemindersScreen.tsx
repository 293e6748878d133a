import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';

import { ComingUpCard } from './ComingUpCard';
import { useReminderSettings } from './useReminderSettings';
import { WaterCard } from './WaterCard';
import { WeeklyCard } from './WeeklyCard';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { settings, upcoming, permission, ask, openSystemSettings, change } = useReminderSettings();

  return (
    <Screen title={t('reminders.title')}>
      {permission && permission !== 'granted' && (
        <Notice icon="notifications-off" text={t('reminders.permission.off')}>
          {permission === 'askable' ? (
            <Button label={t('reminders.permission.allow')} onPress={ask} />
          ) : (
            <Button label={t('common.action.openSettings')} onPress={openSystemSettings} />
          )}
        </Notice>
      )}
      <WeeklyCard settings={settings} onChange={(patch) => change('weekly', patch)} />
      <WaterCard settings={settings} onChange={change} />
      <ComingUpCard upcoming={upcoming} />
    </Screen>
  );
}
