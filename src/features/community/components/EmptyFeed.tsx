import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/EmptyState';
import type { Mode } from '@stillgrass/contract/mode';

type Props = {
  mode: Mode;
  /** Whether the server has said that there is nothing to show. */
  isKnown: boolean;
  isUnreachable: boolean;
};

export function EmptyFeed({ mode, isKnown, isUnreachable }: Props) {
  const { t } = useTranslation();
  if (isKnown) return <EmptyState icon={mode} title={t(`community.feed.empty.${mode}`)} body={t('community.feed.empty.body')} />;
  if (!isUnreachable) return <EmptyState icon="loading" title={t('community.feed.loading')} />;
  return (
    <EmptyState icon="cloud-offline-outline" title={t('community.feed.unreachable.title')} body={t('community.feed.unreachable.body')} />
  );
}
