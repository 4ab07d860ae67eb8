import { type PlateNutrient } from '@tarelka/core/diary/review/nutrientReview';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';

const RIM_RADIUS = 105;
const RIM_LENGTH = 2 * Math.PI * RIM_RADIUS;
const RIM_WIDTH = 7;
const COMPARTMENT_PATH =
  'M9 2.5H86Q92.5 2.5 92 9A92.5 92.5 0 0 1 9 92Q2.5 92.5 2.5 86V9Q2.5 2.5 9 2.5Z';
const FORK_PATH = 'M-137 -58V-32Q-137 -20 -129 -20T-121 -32V-58M-129 -58V62';
const KNIFE_PATH = 'M132 62V-58Q121 -42 122 4H132';

/** The pieces are a fish, a slice of bread, a drop of oil and a leaf. */
const PIECE_PATHS: Record<PlateNutrient, string> = {
  protein: 'M-9 0C-6 -6.5 2 -6.5 4.5 -1.5L9 -5V5L4.5 1.5C2 6.5 -6 6.5 -9 0Z',
  carbs: 'M-5.5 7V-1C-9.5 -3 -7 -7 0 -7S9.5 -3 5.5 -1V7Z',
  fat: 'M0 -8.5C3 -4 6 -1 6 2.5A6 5.8 0 0 1 -6 2.5C-6 -1 -3 -4 0 -8.5Z',
  fiber: 'M-7 7C-8 -3 -2 -8 7.5 -7.5C8 2 3 8 -7 7Z',
};

/** Ten positions in a quarter circle, in arcs of 1, 2, 3 and 4 from the center outward. */
const PIECE_POSITIONS = [1, 2, 3, 4].flatMap((pieceCount) =>
  Array.from({ length: pieceCount }, (_, index) => {
    const angle = ((index + 0.5) / pieceCount) * (Math.PI / 2);
    const radius = pieceCount * 19 - 1;
    return { x: 2.5 + radius * Math.cos(angle), y: 2.5 + radius * Math.sin(angle) };
  }),
);

interface PlatePictureProps {
  /** The four compartments in reading order. */
  nutrients: readonly PlateNutrient[];
  /** Percent of each target; null is unknown. */
  percents: Record<PlateNutrient | 'kcal', number | null>;
}

/** A divided plate: the rim is the calorie ring, and each piece is a tenth of a target. Decorative. */
export function PlatePicture({ nutrients, percents }: PlatePictureProps): ReactElement {
  const { colors, fills, tints } = useTheme();
  const rimFraction = clampNumber((percents.kcal ?? 0) / 100, 0, 1);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="-145 -110 290 220">
        <Path
          d={FORK_PATH + KNIFE_PATH}
          fill="none"
          stroke={colors.strongBorder}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle r={RIM_RADIUS} fill={colors.raised} stroke={colors.track} strokeWidth={RIM_WIDTH} />
        {rimFraction > 0 && (
          <Circle
            r={RIM_RADIUS}
            fill="none"
            stroke={fills.accent}
            strokeWidth={RIM_WIDTH}
            strokeLinecap="round"
            strokeDasharray={`${RIM_LENGTH * rimFraction} ${RIM_LENGTH}`}
            transform="rotate(-90)"
          />
        )}
        {nutrients.map((nutrient, compartmentIndex) => {
          const [signX, signY] = [
            compartmentIndex % 2 === 0 ? -1 : 1,
            compartmentIndex < 2 ? -1 : 1,
          ];
          const piecePath = PIECE_PATHS[nutrient];
          const filledCount = Math.round(
            ((percents[nutrient] ?? 0) / 100) * PIECE_POSITIONS.length,
          );
          return (
            <G key={nutrient}>
              <Path
                d={COMPARTMENT_PATH}
                fill={tints[nutrient]}
                transform={`scale(${signX} ${signY})`}
              />
              {PIECE_POSITIONS.map(({ x, y }, index) => (
                <Path
                  key={index}
                  d={piecePath}
                  fill={(index < filledCount ? fills : tints)[nutrient]}
                  transform={`translate(${x * signX} ${y * signY})`}
                />
              ))}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 320,
    aspectRatio: 290 / 220,
    alignSelf: 'center',
    marginVertical: -spacing.md,
  },
});
