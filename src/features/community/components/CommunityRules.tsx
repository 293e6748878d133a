import { useTranslation } from 'react-i18next';

import { acceptRules } from '@/shared/state/moderation';
import { BulletList } from '@/shared/ui/BulletList';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';

export function CommunityRules() {
  const { t } = useTranslation();

  return (
    <Screen title={t('community.form.title')} footer={<Button label={t('community.rules.accept')} onPress={acceptRules} />}>
      <Card title={t('community.rules.title')}>
        <BulletList
          icon="checkmark-circle"
          items={[t('community.rules.subject'), t('community.rules.privacy'), t('community.rules.respect')]}
        />
      </Card>
      <Notice tone="high" icon="medkit" text={t('community.rules.noAuthority')} />
    </Screen>
  );
}
