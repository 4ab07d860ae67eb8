import { createTapGuard } from '@tarelka/core/platform/common/tapGuard';
import { useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { showErrorToast } from '../../stores/platform/common/toastStore';

/** When a press handler returns a promise, its rejection is shown as an error toast. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  /** False when a double tap must act once. */
  isRepeatable?: boolean;
}

const acceptTap = createTapGuard();

/** Base of every control: a button role, the minimum touch size, pressed feedback and the double-tap guard. */
export function Touchable({
  onPress,
  style,
  disabled,
  isRepeatable = true,
  ...pressableProps
}: TouchableProps): ReactElement {
  const id = useId();

  function handlePress(event?: Partial<GestureResponderEvent>): void {
    const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
    const repeatKey = isRepeatable ? `${id}${pressableProps['aria-label']}` : undefined;
    if (acceptTap({ timeMs: event?.timeStamp ?? NaN, x, y, repeatKey }))
      Promise.resolve(onPress()).catch(showErrorToast);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
