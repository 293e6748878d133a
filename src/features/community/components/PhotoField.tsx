import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { PhotoSource } from '@/shared/services/photos';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { ErrorNotice } from '@/shared/ui/Notice';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { PhotoProblem } from '../useDraftPhoto';
import { KeptPhoto } from './Photo';

type Props = {
  photoId: string | null;
  preparing: boolean;
  problem: PhotoProblem | null;
  onPick(source: PhotoSource): void;
  onRemove(id: string): void;
  onOpenSettings(): void;
};

export function PhotoField({ photoId, preparing, problem, onPick, onRemove, onOpenSettings }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (photoId) {
    return (
      <View>
        {/* Uncropped, so that the user sees all that they are about to publish. */}
        <KeptPhoto id={photoId} uncropped style={{ borderRadius: radius.lg }} />
        <View style={{ position: 'absolute', top: space.sm, end: space.sm }}>
          <IconButton raised icon="close" label={t('community.form.photo.remove')} onPress={() => onRemove(photoId)} />
        </View>
      </View>
    );
  }

  return (
    <Card style={{ borderStyle: 'dashed', borderColor: colors.outline }}>
      {problem && !preparing ? (
        <ErrorNotice text={t(`community.form.photo.problem.${problem}`)} />
      ) : (
        <Stack gap="sm" align="center">
          {preparing ? (
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          ) : (
            <Icon name="scan-outline" size={36} color={colors.accent} />
          )}
          <Text muted center>
            {preparing ? t('community.form.photo.preparing') : t('community.form.photo.hint')}
          </Text>
        </Stack>
      )}
      <Stack gap="sm">
        {problem === 'camera_refused' && <Button variant="text" label={t('common.action.openSettings')} onPress={onOpenSettings} />}
        <Button icon="camera" label={t('community.form.photo.camera')} disabled={preparing} onPress={() => onPick('camera')} />
        <Button
          variant="secondary"
          icon="images-outline"
          label={t('community.form.photo.gallery')}
          disabled={preparing}
          onPress={() => onPick('gallery')}
        />
      </Stack>
    </Card>
  );
}
