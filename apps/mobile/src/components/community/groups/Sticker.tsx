import type { StickerId } from '@tarelka/core/community/groups/group';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STICKER_IMAGES } from '../../../constants/stickerImages';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { Touchable } from '../../ui/Touchable';

export function Sticker({ id, size }: { id: StickerId; size: number }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <Image
      source={STICKER_IMAGES[id]}
      accessibilityLabel={t(`stickers.${id}`)}
      style={{ width: size, height: size }}
    />
  );
}

export function GroupIcon({ id, size = 48 }: { id: StickerId; size?: number }): ReactElement {
  const { tints } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: tints.accent }]}
    >
      <Sticker id={id} size={size * 0.625} />
    </View>
  );
}

interface StickerGridProps<Id> {
  label: string;
  ids: readonly Id[];
  columnCount: number;
  size: number;
  /** Leave undefined when a press performs an action instead of choosing. */
  selectedId?: Id | null;
  onPress: (id: Id) => unknown;
}

export function StickerGrid<Id extends StickerId>({
  label,
  ids,
  columnCount,
  size,
  selectedId,
  onPress,
}: StickerGridProps<Id>): ReactElement {
  const { t } = useTranslation('groups');
  const { colors, tints } = useTheme();
  const isChoice = selectedId !== undefined;
  return (
    <View role={isChoice ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
      {ids.map((id) => (
        <Touchable
          key={id}
          role={isChoice ? 'radio' : 'button'}
          aria-label={t(`stickers.${id}`)}
          aria-checked={isChoice ? id === selectedId : undefined}
          onPress={() => onPress(id)}
          style={[
            styles.tile,
            styles.cell,
            { width: `${Math.floor(100 / columnCount)}%` },
            id === selectedId && { backgroundColor: tints.accent, borderColor: colors.accent },
          ]}
        >
          <Sticker id={id} size={size} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.panel },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { paddingVertical: spacing.sm, borderWidth: 2, borderColor: 'transparent' },
});
