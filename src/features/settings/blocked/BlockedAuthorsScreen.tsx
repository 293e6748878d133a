import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { useNow } from '@/shared/state/clock';
import { unblockAuthor, useModeration } from '@/shared/state/moderation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/page/Screen';
import { Text } from '@/shared/ui/Text';

export function BlockedAuthorsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const authors = useModeration((moderation) => moderation.blockedAuthors);

  return (
    <Screen title={t('settings.more.blocked')}>
      {authors.length === 0 && (
        <EmptyState icon="ban-outline" title={t('community.blocked.empty.title')} body={t('community.blocked.empty.body')} />
      )}
      {authors.map(({ id, caption, blockedAt }) => (
        <Card key={id} role="article" caption={t('community.blocked.since', { when: format.ago(new Date(blockedAt), now) })}>
          <Text>{caption ? t('community.blocked.wrote', { caption: format.isolate(caption) }) : t('community.blocked.noCaption')}</Text>
          <Button variant="secondary" label={t('community.blocked.unblock')} onPress={() => unblockAuthor(id)} />
        </Card>
      ))}
    </Screen>
  );
}
