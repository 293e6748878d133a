import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { updateSettings, useSettings } from '@/shared/state/settings';
import { Card } from '@/shared/ui/Card';
import { LanguageRow } from '@/shared/ui/choices/LanguageRow';
import { Screen } from '@/shared/ui/page/Screen';
import { LinkRow } from '@/shared/ui/rows/LinkRow';

import { DeleteAllData } from './components/DeleteAllData';
import { DisplayCard } from './components/DisplayCard';
import { PlacesCard } from './components/PlacesCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettings();

  return (
    <Screen title={t('common.settings')}>
      <Card>
        <LanguageRow />
        <LinkRow icon="notifications-outline" label={t('settings.more.reminders')} onPress={() => router.navigate('/settings/reminders')} />
      </Card>
      <PlacesCard habitat={settings.habitat} onChangeHabitat={(habitat) => updateSettings({ habitat })} />
      <DisplayCard settings={settings} onChange={updateSettings} />
      <Card caption={t('common.tabs.community')}>
        <LinkRow icon="images-outline" label={t('settings.more.myPosts')} onPress={() => router.navigate('/posts/mine')} />
        <LinkRow icon="ban-outline" label={t('settings.more.blocked')} onPress={() => router.navigate('/settings/blocked')} />
      </Card>
      <Card>
        <LinkRow icon="information-circle-outline" label={t('settings.about.title')} onPress={() => router.navigate('/settings/about')} />
      </Card>
      <DeleteAllData />
    </Screen>
  );
}
