import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui/Badge';
import { BulletList } from '@/shared/ui/BulletList';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';

import { FirstAidRow } from './components/FirstAidRow';
import { PhotoGallery } from './components/PhotoGallery';
import { SourcesCard } from './components/SourcesCard';
import { GENUS_NAMES, type Genus } from './genera';
import { GenusPlate } from './plates/GenusPlate';
import { useEntry } from './useEntry';

type Props = { genus: Genus };

export function EntryScreen({ genus }: Props) {
  const { t } = useTranslation();
  const { mode, photos, lines, emergency, sources, openLink } = useEntry(genus);

  return (
    <Screen title={GENUS_NAMES[genus]}>
      <Card title={t(`guide.${genus}.name`)}>
        <Badge tone="high" icon="pulse" label={t(`guide.${genus}.spreads`)} />
        <PhotoGallery photos={photos} onOpen={openLink} />
        <GenusPlate genus={genus} />
      </Card>
      <Card title={t('guide.section.identification')}>
        <BulletList items={lines('identification')} />
      </Card>
      <Card title={t('guide.section.diseases')}>
        <BulletList items={lines('diseases')} />
        {emergency !== undefined && <Notice tone="very_high" icon="warning" text={emergency} />}
        <FirstAidRow mode={mode} />
      </Card>
      <Card title={t('guide.section.habitat')}>
        <BulletList items={lines('habitat')} />
      </Card>
      <Card title={t('guide.section.prevention')}>
        <BulletList icon="checkmark" items={lines('prevention')} />
      </Card>
      <SourcesCard sources={sources} onOpen={openLink} />
      <Notice tone="neutral" text={t('guide.notDiagnosis')} />
    </Screen>
  );
}
