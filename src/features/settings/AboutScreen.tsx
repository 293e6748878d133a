import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { useServerConfig } from '@/shared/queries/serverConfig';
import { BulletList } from '@/shared/ui/BulletList';
import { Card } from '@/shared/ui/Card';
import { Masthead } from '@/shared/ui/Masthead';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';
import { useOpenLink } from '@/shared/ui/page/useOpenLink';
import { Text } from '@/shared/ui/Text';

import { CreditsCard } from './components/CreditsCard';

const ESTIMATE_PARTS = ['mosquito', 'tick', 'addOns'] as const;
const WHAT_LEAVES = ['weather', 'posts', 'deviceId', 'tiles', 'geocoder'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const openLink = useOpenLink();
  const config = useServerConfig();

  return (
    <Screen title={t('settings.about.title')}>
      <Masthead />
      <Card title={t('settings.about.estimate.title')}>
        <BulletList items={ESTIMATE_PARTS.map((part) => t(`settings.about.estimate.${part}`))} />
        <Notice text={t('settings.about.estimate.limits')} />
      </Card>
      <Card title={t('settings.about.privacy.title')}>
        <BulletList items={WHAT_LEAVES.map((part) => t(`settings.about.privacy.${part}`))} />
        <Notice tone="low" icon="lock-closed" text={t('settings.about.privacy.local')} />
      </Card>
      <CreditsCard weatherCredit={config?.weatherCredit} onOpen={openLink} />
      {config?.contact ? (
        <Card title={t('settings.about.contact')}>
          <Text selectable>{format.isolate(config.contact)}</Text>
        </Card>
      ) : null}
    </Screen>
  );
}
