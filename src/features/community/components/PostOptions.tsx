import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui/IconButton';
import type { Post } from '@stillgrass/contract/posts';

import { DeletePostDialog } from './DeletePostDialog';
import { ModerationSheet } from './ModerationSheet';

type Props = { post: Post; isOwn: boolean; onClose(): void; onRemoved?(): void };

/** What can be done about a post: one's own is deleted, and anyone else's is reported, hidden or blocked. */
export function PostOptions({ post, isOwn, onClose, onRemoved = onClose }: Props) {
  const { t } = useTranslation();
  if (isOwn) return <DeletePostDialog id={post.id} confirmLabel={t('common.action.delete')} onCancel={onClose} onDeleted={onRemoved} />;
  return <ModerationSheet post={post} onCancel={onClose} onDone={onRemoved} />;
}

export function PostOptionsButton({ isOwn, ...button }: { isOwn: boolean; raised?: boolean; onPress(): void }) {
  const { t } = useTranslation();
  if (isOwn) return <IconButton icon="trash-outline" label={t('common.action.delete')} {...button} />;
  return <IconButton icon="ellipsis-horizontal" label={t('community.menu.title')} {...button} />;
}
