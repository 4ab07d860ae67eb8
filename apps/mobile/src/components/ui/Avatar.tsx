import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { useMediaUri } from '../../stores/platform/media/mediaUriStore';
import { AppText } from './AppText';
import { Icon } from './Icon';

function AvatarPhoto({ mediaId }: { mediaId: string }): ReactElement | null {
  const uri = useMediaUri(mediaId);
  if (!uri) return null;
  return (
    <Image
      source={{ uri, cacheKey: mediaId }}
      recyclingKey={mediaId}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface AvatarProps {
  name?: string;
  mediaId?: string | null;
  size?: number;
}

/** Decorative: the photo once it loads, else the first letter of `name`, else a silhouette. */
export function Avatar({ name, mediaId, size = 36 }: AvatarProps): ReactElement {
  const { tints } = useTheme();
  const [initial] = name ?? '';
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tints.accent }]}
    >
      {initial ? (
        <AppText
          variant={size > 48 ? 'heading' : 'subtitle'}
          color="accent"
          maxFontSizeMultiplier={1}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="accent" />
      )}
      {mediaId ? <AvatarPhoto mediaId={mediaId} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
