import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { useMediaUri } from '../../../stores/platform/media/mediaUriStore';
import { Icon } from '../../ui/Icon';

interface MediaImageProps {
  mediaId: string;
  /** For screen readers; without it the image is decorative. */
  label?: string;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  contentFit?: 'cover' | 'contain';
}

/** A photo from its local copy or the server, with a placeholder while it is unavailable. */
export function MediaImage({
  mediaId,
  label,
  style,
  contentFit = 'cover',
}: MediaImageProps): ReactElement {
  const { colors } = useTheme();
  const uri = useMediaUri(mediaId);
  return (
    <View
      testID="media-image"
      aria-hidden={!label}
      style={[styles.frame, { backgroundColor: colors.control }, style]}
    >
      {uri === null && <Icon name="image-outline" color="tertiary" />}
      {uri ? (
        <Image
          source={{ uri, cacheKey: mediaId }}
          recyclingKey={mediaId}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
