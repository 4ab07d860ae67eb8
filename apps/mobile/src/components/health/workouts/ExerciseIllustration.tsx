import type { Exercise, Pose } from '@tarelka/core/health/workouts/exercise';
import {
  buildFigure,
  FIGURE_SIZE,
  FLOOR_Y,
  LIMB_WIDTH,
} from '@tarelka/core/health/workouts/figure';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { radii, spacing, type ColorName } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { useExercise } from '../../../stores/health/workouts/workoutBundleStore';
import { IconTile } from '../../ui/Icon';

const THUMBNAIL_SIZE = 56;
const CROP_MARGIN = 14;
const UPRIGHT_DEGREES = -90;
const MAX_LEAN_DEGREES = 10;

interface PoseFigureProps {
  pose: Pose;
  equipmentParts: Exercise['equipmentParts'];
  color: ColorName;
  /** Fits the view to the body and omits the floor. */
  isCropped?: boolean;
}

const PoseFigure = memo(function PoseFigure({
  pose,
  equipmentParts,
  color,
  isCropped,
}: PoseFigureProps): ReactElement {
  const { colors } = useTheme();
  const figure = buildFigure(pose, equipmentParts);
  const { frame, pad, cable, load } = figure.equipment;
  const { x, y, size } = figure.bounds;
  const viewBox = isCropped
    ? [x - CROP_MARGIN, y - CROP_MARGIN, size + 2 * CROP_MARGIN, size + 2 * CROP_MARGIN]
    : [0, 0, FIGURE_SIZE, FIGURE_SIZE];
  return (
    <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={LIMB_WIDTH}>
        {!isCropped && (
          <Path
            d={`M6 ${FLOOR_Y}H${FIGURE_SIZE - 6}`}
            stroke={colors.strongBorder}
            strokeWidth={1}
          />
        )}
        {frame !== '' && <Path d={frame} stroke={colors.strongBorder} strokeWidth={2} />}
        {pad !== '' && <Path d={pad} stroke={colors.strongBorder} strokeWidth={4} />}
        {cable !== '' && <Path d={cable} stroke={colors.premium} strokeWidth={1.75} />}
        <Path d={figure.farLimbs} stroke={colors.strongBorder} />
        <Path d={figure.torso} stroke={colors[color]} strokeWidth={10} />
        <Path d={figure.nearLimbs} stroke={colors.text} />
        <Circle cx={figure.head.x} cy={figure.head.y} r={6} fill={colors.text} />
        {load !== '' && <Path d={load} stroke={colors.premium} strokeWidth={3} />}
      </G>
    </Svg>
  );
});

interface IllustrationProps {
  exerciseId: string | null;
  color?: ColorName;
}

/** The poses of a bundled exercise side by side; nothing for one that the user named. */
export function ExerciseIllustration({
  exerciseId,
  color = 'accent',
}: IllustrationProps): ReactElement | null {
  const { tints } = useTheme();
  const exercise = useExercise(exerciseId);
  if (!exercise) return null;
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: tints[color] }]}>
      {exercise.poses.map((pose, index) => (
        <View key={index} style={styles.pose}>
          <PoseFigure pose={pose} equipmentParts={exercise.equipmentParts} color={color} />
        </View>
      ))}
    </View>
  );
}

/** The end pose, except for a lift that ends upright after a bent start, which shows it better. */
function selectThumbnailPose({ poses: [startPose, endPose = startPose] }: Exercise): Pose {
  const isUpright = ({ torso }: Pose): boolean =>
    Math.abs(torso - UPRIGHT_DEGREES) < MAX_LEAN_DEGREES;
  return isUpright(endPose) && !isUpright(startPose) ? startPose : endPose;
}

export function ExerciseThumbnail({
  exerciseId,
  color = 'accent',
}: IllustrationProps): ReactElement {
  const { tints } = useTheme();
  const exercise = useExercise(exerciseId);
  if (!exercise) return <IconTile name="barbell-outline" size={THUMBNAIL_SIZE} color={color} />;
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: tints[color] }]}>
      <PoseFigure
        pose={selectThumbnailPose(exercise)}
        equipmentParts={exercise.equipmentParts}
        color={color}
        isCropped
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.panel,
  },
  pose: { width: '50%', maxWidth: 200, aspectRatio: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
