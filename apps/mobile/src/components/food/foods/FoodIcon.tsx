import { selectFoodIcon } from '@tarelka/core/food/icons/foodIcon';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOOD_ICON_IMAGES } from '../../../constants/foodIconImages';
import { AfterFirstRender } from '../../ui/DeferredRendering';

/** Decorative; the row that contains it states the name. */
export const FoodIcon = memo(function FoodIcon({ name }: { name: LocalizedText }): ReactElement {
  return (
    <View aria-hidden style={styles.image}>
      <AfterFirstRender>
        <Image
          source={FOOD_ICON_IMAGES[selectFoodIcon(name)]}
          accessibilityLabel=""
          style={styles.image}
        />
      </AfterFirstRender>
    </View>
  );
});

const styles = StyleSheet.create({ image: { width: 32, height: 32 } });
