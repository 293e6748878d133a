import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type ImageLoadEvent, type ViewStyle } from 'react-native';

import { useServices } from '@/shared/services/services';
import { useOnline } from '@/shared/state/online';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { OnceShown } from '@/shared/ui/page/OnceShown';
import { Stack } from '@/shared/ui/Stack';

type Props = {
  style: ViewStyle;
  /** The frame takes the photo's own shape once it has loaded. */
  uncropped?: boolean;
};

function Photo({ uri, style, uncropped }: Props & { uri: string | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [hasFailed, setFailed] = useState(false);

  // The browser's Image starts loading again whenever a handler changes.
  const fail = useCallback(() => setFailed(true), []);
  const measure = useCallback(
    ({ nativeEvent: { source } }: ImageLoadEvent) => {
      if (!uri || !uncropped) return;
      // Android's `getSize` fails on a `data:` address, and only a browser leaves the size out of the event.
      if (source) setAspectRatio(source.width / source.height);
      else Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    },
    [uri, uncropped],
  );

  return (
    <Stack
      accessible
      role="img"
      aria-label={t('community.post.photo')}
      align="center"
      justify="center"
      style={[{ overflow: 'hidden', backgroundColor: colors.well }, uncropped && { aspectRatio }, style]}
    >
      <Icon name="image-outline" size={36} color={colors.outline} />
      <OnceShown>
        {/* A photo that failed offline is asked for again only by a new element. */}
        {uri && (
          <Image key={String(hasFailed && online)} source={{ uri }} style={StyleSheet.absoluteFill} onLoad={measure} onError={fail} />
        )}
      </OnceShown>
    </Stack>
  );
}

export function ServerPhoto({ path, ...props }: Props & { path: string }) {
  return <Photo uri={useServices().serverUrl + path} {...props} />;
}

/** A photo that has not left the phone yet. */
export function KeptPhoto({ id, ...props }: Props & { id: string }) {
  const { photos } = useServices();
  const { data } = useQuery({ queryKey: ['photo', id], queryFn: () => photos.read(id), staleTime: Infinity, gcTime: 0 });
  return <Photo uri={data ? `data:image/jpeg;base64,${data}` : null} {...props} />;
}
