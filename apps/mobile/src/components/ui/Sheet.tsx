import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../constants/theme';
import { useSheetPresentation } from '../../hooks/platform/common/useModalPresentation';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { useDialogStore } from '../../stores/platform/common/dialogStore';
import { useToastStore } from '../../stores/platform/common/toastStore';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { DialogOverlay, IS_DIALOG_INSIDE_SHEET } from './DialogHost';
import { Row } from './Layout';
import { Notice } from './Notice';

/** True inside a sheet, where text fields must cooperate with its keyboard handling. */
export const SheetContext = createContext(false);

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 200 };
/** A browser scrolls `overflow: hidden` to a field that takes focus while the sheet slides in. */
const CONTAINER_STYLE = Platform.select({
  web: { overflowX: 'clip', overflowY: 'clip' } as ViewStyle,
});

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pass false when `children` include a virtualized list; the sheet then has its full height. */
  isScrollable?: boolean;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useTheme().colors.raised }]} />;
}

function ScrollingBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
  );
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.strongBorder }]} />;
}

/**
 * A modal bottom sheet that is open while it is rendered. Android's back button closes it.
 * `children` unmount while another route covers the screen, so input state belongs to the caller.
 */
export function Sheet({
  title,
  onClose,
  children,
  isScrollable = true,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The sheet covers the screen's toast, so it repeats an error that occurs while it is open.
  const [initialToast] = useState(() => useToastStore.getState().toast);
  const errorMessage = useToastStore(({ toast }) =>
    toast?.isError && toast !== initialToast ? toast.message : null,
  );
  const { isPresented, isTopmost } = useSheetPresentation();
  const dialog = useDialogStore((state) =>
    IS_DIALOG_INSIDE_SHEET && isTopmost ? state.dialog : null,
  );
  if (!isPresented) return null;
  const Body = isScrollable ? ScrollingBody : Fragment;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dialog ? () => dialog.close(false) : onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          // The iOS number pad has no key that closes it.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={isScrollable}
          snapPoints={isScrollable ? undefined : FULL_HEIGHT_SNAP_POINTS}
          keyboardBlurBehavior="restore"
          containerStyle={CONTAINER_STYLE}
          animationConfigs={ANIMATION}
          topInset={insets.top + spacing.xl}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <Body>
            <View
              testID="sheet"
              style={[
                styles.content,
                !isScrollable && styles.root,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              <Row>
                <AppText role="heading" variant="title" isFlexible style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  color="secondary"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              </Row>
              {errorMessage && <Notice tone="error" message={errorMessage} />}
              <SheetContext value>{children}</SheetContext>
            </View>
          </Body>
        </BottomSheet>
        {dialog && <DialogOverlay dialog={dialog} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  background: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
  },
  title: { marginVertical: spacing.sm },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
