import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { findCover, renderCoverSvg } from '@tarelka/core/cooking/recipes/recipeCover';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { radii, type ColorName } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { useRecipeBundle } from '../../../stores/cooking/recipes/recipeBundleStore';
import { MediaImage } from '../../platform/media/MediaImage';

const TINT_COLORS: readonly ColorName[] = ['accent', 'carbs', 'fat', 'sugar', 'fiber'];

interface RecipeCoverProps {
  recipe: Pick<RecipeContent, 'illustration' | 'meals' | 'photoMediaIds'>;
  /** Side of a square cover; `fill` is the width of the parent. Without it the cover is wide. */
  size?: number | 'fill';
}

/** The first photo of a recipe, or its illustration. Decorative: the title is always beside it. */
export function RecipeCover({ recipe, size }: RecipeCoverProps): ReactElement {
  const { tints } = useTheme();
  const { data: bundle } = useRecipeBundle();
  const isWide = size === undefined;
  const cover = bundle && findCover(bundle, recipe);
  const svg = useMemo(
    () => bundle && cover && renderCoverSvg(bundle, cover, isWide),
    [bundle, cover, isWide],
  );
  const tintColor = TINT_COLORS[(cover?.tintIndex ?? 0) % TINT_COLORS.length] ?? 'accent';
  const frameStyle = [
    styles.frame,
    typeof size === 'number' ? { width: size, height: size } : styles[size ?? 'wide'],
  ];
  const [photoMediaId] = recipe.photoMediaIds;
  if (photoMediaId) return <MediaImage mediaId={photoMediaId} style={frameStyle} />;
  return (
    <View aria-hidden style={[frameStyle, { backgroundColor: tints[tintColor] }]}>
      {svg ? <SvgXml xml={svg} width="100%" height="100%" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  fill: { width: '100%', aspectRatio: 1, borderRadius: 0 },
  wide: { width: '100%', aspectRatio: 2, borderRadius: radii.hero },
});
