import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { updateDraft } from '@/shared/state/draft';
import { useModeration } from '@/shared/state/moderation';
import { Button } from '@/shared/ui/Button';
import { ModeSwitch } from '@/shared/ui/choices/ModeSwitch';
import { ErrorNotice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';
import { TextField } from '@/shared/ui/TextField';
import { CAPTION_MAX } from '@stillgrass/contract/limits';

import { CommunityRules } from './components/CommunityRules';
import { LocationCard } from './components/LocationCard';
import { PhotoField } from './components/PhotoField';
import { useNewPost } from './useNewPost';

export function NewPostScreen() {
  return useModeration((moderation) => moderation.rulesAccepted) ? <PostForm /> : <CommunityRules />;
}

/** Leaving asks no question, because the draft is kept. */
function PostForm() {
  const { t } = useTranslation();
  const form = useNewPost();
  const scroll = useRef<ScrollView>(null);
  const photoHeight = useRef(0);

  function submit() {
    const fault = form.submit();
    if (fault) scroll.current?.scrollTo({ y: fault === 'photo' ? 0 : photoHeight.current, animated: false });
  }

  const footer = (
    <>
      <ErrorNotice text={form.saveError} />
      <Button icon="send" label={t('community.form.submit')} disabled={!form.isReady} busy={form.saving} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('community.form.title')} scrollRef={scroll} footer={footer}>
      <View onLayout={({ nativeEvent }) => (photoHeight.current = nativeEvent.layout.height)}>
        <PhotoField {...form.photo} />
      </View>
      <ModeSwitch value={form.mode} onChange={(mode) => updateDraft({ mode })} />
      <TextField
        multiline
        label={t('community.form.caption')}
        placeholder={t('community.form.captionHint')}
        limit={CAPTION_MAX}
        value={form.caption}
        error={form.mustRephrase ? t('community.form.rephrase') : null}
        onChangeText={(caption) => updateDraft({ caption })}
      />
      <LocationCard {...form.location} />
    </Screen>
  );
}
