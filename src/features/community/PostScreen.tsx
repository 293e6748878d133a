import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerMap } from '@/shared/map/MarkerMap';
import { sightingMarkerOf } from '@/shared/map/sightingMarker';
import { radius } from '@/shared/theme/tokens';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';
import { useExits } from '@/shared/ui/page/useExits';

import { Caption } from './components/Caption';
import { ServerPhoto } from './components/Photo';
import { PostFacts } from './components/PostFacts';
import { PostOptions, PostOptionsButton } from './components/PostOptions';
import { usePost } from './usePost';

type Props = { id: string };

export function PostScreen({ id }: Props) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const { post, isOwn } = usePost(id);
  const [showsOptions, setShowsOptions] = useState(false);

  if (!post) {
    return (
      <Screen title={t('common.tabs.community')}>
        <EmptyState icon="eye-off-outline" title={t('community.post.gone.title')} body={t('community.post.gone.body')} />
      </Screen>
    );
  }

  const marker = sightingMarkerOf(post);
  return (
    <Screen
      title={t(`community.post.title.${post.mode}`)}
      headerEnd={<PostOptionsButton raised isOwn={isOwn} onPress={() => setShowsOptions(true)} />}
    >
      <ServerPhoto path={post.photoPath} uncropped style={{ borderRadius: radius.lg }} />
      <Card>
        <Caption selectable text={post.caption} />
        <PostFacts post={post} isOwn={isOwn} />
        {marker && <MarkerMap marker={marker} />}
      </Card>
      <Notice text={t('community.post.unchecked')} />
      {showsOptions && <PostOptions post={post} isOwn={isOwn} onClose={() => setShowsOptions(false)} onRemoved={goBack} />}
    </Screen>
  );
}
