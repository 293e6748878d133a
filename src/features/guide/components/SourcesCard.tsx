import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { Card } from '@/shared/ui/Card';
import { LinkRow } from '@/shared/ui/rows/LinkRow';

import type { Source } from '../sources';

type Props = { sources: Source[]; onOpen(url: string): void };

export function SourcesCard({ sources, onOpen }: Props) {
  const { t } = useTranslation();
  const { isolate } = useFormat();

  return (
    <Card title={t('guide.section.sources')}>
      {sources.map(({ title, publisher, url }) => (
        <LinkRow key={url} external label={isolate(title)} help={isolate(publisher)} onPress={() => onOpen(url)} />
      ))}
    </Card>
  );
}
