import { useIsFocused } from 'expo-router';
import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { navigateBack } from '../../hooks/platform/common/navigation';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ToastHost } from './ToastHost';

/** True inside the tab navigator, whose bar already covers the bottom inset. */
export const TabScreenContext = createContext(false);

interface HeaderProps {
  /** Without a title the screen has no header. */
  title?: string;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  onBack?: () => void;
}

function ScreenHeader({ title, actions, onBack = navigateBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  if (useContext(TabScreenContext)) {
    return (
      <Row gap="xs" style={[styles.header, styles.tabHeader]}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          isFlexible
        >
          {title}
        </AppText>
        {actions}
      </Row>
    );
  }
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
      <AppText role="heading" variant="title" align="center" numberOfLines={2} isFlexible>
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

/** Separate from `Screen`, so that a focus change does not render the whole screen again. */
function WhenFocused({ children }: { children: ReactElement }): ReactElement | null {
  return useIsFocused() ? children : null;
}

/**
 * The toast shares the header's space, between Back and the last action. Both take part in layout,
 * so a taller toast moves the content down instead of covering it.
 */
function HeaderWithToast(props: HeaderProps): ReactElement {
  const hasHeader = props.title !== undefined;
  const hasBackButton = !useContext(TabScreenContext) && hasHeader;
  return (
    <View style={styles.headerLayers}>
      <View style={styles.headerLayer}>{hasHeader && <ScreenHeader {...props} />}</View>
      <View
        style={[
          styles.headerLayer,
          styles.toastLayer,
          hasHeader && styles.besideAction,
          hasBackButton && styles.betweenButtons,
        ]}
      >
        <WhenFocused>
          <ToastHost />
        </WhenFocused>
      </View>
    </View>
  );
}

interface ScreenFrameProps extends HeaderProps {
  children: ReactNode;
  /** Fixed under the header, for a search field or a segmented control. */
  toolbar?: ReactNode;
}

/** Safe areas, header, toast, offline banner and keyboard avoidance around one `ScreenBody`. */
export function ScreenFrame({ children, toolbar, ...headerProps }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useContext(TabScreenContext) ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.flexible, { backgroundColor: colors.page }]}
    >
      <View
        style={[
          styles.frame,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom,
          },
        ]}
      >
        <WhenFocused>
          <OfflineBanner />
        </WhenFocused>
        <HeaderWithToast {...headerProps} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  children: ReactNode;
  /** Fixed above the keyboard or the bottom inset, for the main action. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself (a virtualized list); it then has no padding. */
  isScrollable?: boolean;
  /** Lets a flexible child, such as a viewfinder, fill the height that scrolling content leaves. */
  isFullHeight?: boolean;
}

/** The content and the footer. */
export function ScreenBody({
  children,
  footer,
  isScrollable = true,
  isFullHeight,
  scrollRef,
}: ScreenBodyProps & { scrollRef?: Ref<ScrollView> }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.flexible}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isFullHeight && styles.fullHeight]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
      ) : null}
    </>
  );
}

/** A whole route. One whose segments have footers of their own uses the two parts instead. */
export function Screen({
  children,
  footer,
  isScrollable,
  isFullHeight,
  ...frameProps
}: ScreenFrameProps & ScreenBodyProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScreenBody footer={footer} isScrollable={isScrollable} isFullHeight={isFullHeight}>
        {children}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  flexible: { flex: 1 },
  frame: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  headerLayers: { flexDirection: 'row' },
  headerLayer: { width: '100%' },
  toastLayer: {
    marginLeft: '-100%',
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  besideAction: { paddingRight: MIN_TOUCH_SIZE + spacing.lg },
  betweenButtons: {
    paddingLeft: MIN_TOUCH_SIZE + spacing.xs,
    paddingRight: MIN_TOUCH_SIZE + spacing.xs,
  },
  header: { minHeight: 56, paddingHorizontal: spacing.xs },
  tabHeader: { minHeight: 64, paddingLeft: spacing.lg, paddingRight: spacing.md },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
