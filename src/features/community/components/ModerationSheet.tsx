import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/ui/dialogs/Sheet';
import { ErrorNotice } from '@/shared/ui/Notice';
import { rowShape, RowText } from '@/shared/ui/rows/RowText';
import { Touchable } from '@/shared/ui/Touchable';
import { useAction } from '@/shared/ui/useAction';
import type { Post } from '@stillgrass/contract/posts';

import { usePostActions } from '../usePostActions';

type Props = { post: Post; onCancel(): void; onDone(): void };

const CHOICES = [
  { name: 'report', icon: 'flag-outline' },
  { name: 'hide', icon: 'eye-off-outline' },
  { name: 'block', icon: 'ban-outline' },
] as const;

export function ModerationSheet({ post, onCancel, onDone }: Props) {
  const { t } = useTranslation();
  const actions = usePostActions();
  const choice = useAction((act: (post: Post) => Promise<void>) => act(post).then(onDone), { inline: true });

  return (
    <Sheet visible title={t('community.menu.title')} onClose={onCancel}>
      {CHOICES.map(({ name, icon }) => (
        <Touchable key={name} style={rowShape} onPress={() => choice.run(actions[name])}>
          <RowText icon={icon} label={t(`community.menu.${name}.label`)} help={t(`community.menu.${name}.help`)} />
        </Touchable>
      ))}
      <ErrorNotice text={choice.error} />
    </Sheet>
  );
}
