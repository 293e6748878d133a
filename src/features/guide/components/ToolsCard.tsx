import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/Card';
import { LinkRow } from '@/shared/ui/rows/LinkRow';
import type { Mode } from '@stillgrass/contract/mode';

import { FirstAidRow } from './FirstAidRow';

type Props = { mode: Mode };

export function ToolsCard({ mode }: Props) {
  const { t } = useTranslation();

  return (
    <Card>
      <LinkRow
        icon="search-outline"
        label={t('guide.compare.title')}
        help={t(`guide.compare.${mode}`)}
        onPress={() => router.navigate('/guide/compare')}
      />
      <FirstAidRow mode={mode} />
      <LinkRow icon="mic-outline" label={t('listen.title')} help={t('listen.summary')} onPress={() => router.navigate('/listen')} />
    </Card>
  );
}
