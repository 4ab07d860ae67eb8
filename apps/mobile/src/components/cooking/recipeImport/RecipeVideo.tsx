import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { getServices } from '../../../stores/platform/common/servicesStore';
import { useMediaUri } from '../../../stores/platform/media/mediaUriStore';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';

/** Plays a recipe's video from its local copy or the server. It stops when its screen is covered. */
export function RecipeVideo({ mediaId }: { mediaId: string }): ReactElement {
  const { t } = useTranslation('recipeImport');
  const { colors } = useTheme();
  const { VideoPlayer } = getServices();
  const uri = useMediaUri(mediaId);
  const isFocused = useIsFocused();
  return (
    <Column
      role="group"
      aria-label={t('video.player')}
      testID="recipe-video"
      align="center"
      justify="center"
      style={[styles.frame, { backgroundColor: colors.control }]}
    >
      {uri && isFocused ? <VideoPlayer uri={uri} style={styles.player} /> : null}
      {uri === null && (
        <>
          <Icon name="videocam-off-outline" size={28} />
          <AppText variant="small" color="secondary" align="center" style={styles.message}>
            {t('video.unavailable')}
          </AppText>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.panel, overflow: 'hidden' },
  player: { position: 'absolute', width: '100%', height: '100%' },
  message: { padding: spacing.md },
});
