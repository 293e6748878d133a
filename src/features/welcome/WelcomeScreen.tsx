import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/shared/map/PlacePicker';
import { setHome } from '@/shared/queries/home';
import { updateSettings } from '@/shared/state/settings';
import { space } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { HabitatChoice } from '@/shared/ui/choices/HabitatChoice';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';
import { Stack } from '@/shared/ui/Stack';

import { HomeArea } from './components/HomeArea';
import { Intro } from './components/Intro';
import { StepHeader } from './components/StepHeader';
import { useWelcome } from './useWelcome';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { step, progress, next, back, habitat, miss, locating } = useWelcome();
  const nextButton = <Button label={t('welcome.next')} onPress={next} />;

  switch (step) {
    case 'habitat':
      return (
        <Screen key={step} footer={nextButton}>
          <StepHeader progress={progress} title={t('welcome.habitat.title')} body={t('welcome.habitat.body')} onBack={back} />
          <Card>
            <HabitatChoice value={habitat} onChange={(chosen) => updateSettings({ habitat: chosen })} />
          </Card>
        </Screen>
      );
    case 'location':
      return (
        <Screen
          key={step}
          footer={
            <>
              <Button icon="locate" label={t('welcome.location.useMine')} busy={locating.busy} onPress={locating.run} />
              <Button variant="text" label={t('welcome.location.pick')} disabled={locating.busy} onPress={next} />
            </>
          }
        >
          <StepHeader progress={progress} title={t('welcome.location.title')} body={t('welcome.location.body')} onBack={back} />
          <Notice tone="low" icon="lock-closed" text={t('welcome.location.privacy')} />
          <HomeArea />
        </Screen>
      );
    case 'map':
      return (
        <Screen key={step} scroll={false} title={t('welcome.location.pickTitle')} onBack={back}>
          {miss && (
            <Stack style={{ padding: space.lg, paddingTop: 0, paddingBottom: space.sm }}>
              <Notice announce text={t(`common.location.${miss.failure}`)} />
            </Stack>
          )}
          <PlacePicker initial={miss?.near ?? null} confirmLabel={t('welcome.location.confirm')} onConfirm={setHome} />
        </Screen>
      );
    default:
      return (
        <Screen footer={nextButton}>
          <Intro />
        </Screen>
      );
  }
}
