import { normalizeBarcode } from '@tarelka/core/food/barcode/barcode';
import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, spacing, themes } from '../../../constants/theme';
import { ThemeContext } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
const CORNER_STYLE_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** Controls over a camera image are dark in both themes. */
const { colors } = themes.dark;

interface ViewfinderProps {
  isReady: boolean;
  isSearching: boolean;
  /** Receives a normalized barcode, repeatedly while it stays in view. */
  onScan: (barcode: string) => void;
  onFailure: () => void;
}

export function Viewfinder({
  isReady,
  isSearching,
  onScan,
  onFailure,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('barcode');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraOn = useIsFocused() && isReady;
  // The web scanner keeps the handler of its first render.
  const onScanRef = useRef(onScan);
  useLayoutEffect(() => {
    onScanRef.current = onScan;
  });

  function handleScan({ data }: BarcodeScanningResult): void {
    const barcode = normalizeBarcode(data);
    if (barcode) onScanRef.current(barcode);
  }

  return (
    <ThemeContext value={themes.dark}>
      <View testID="viewfinder" style={styles.container}>
        {isCameraOn && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <CameraView
              style={styles.camera}
              facing="back"
              enableTorch={isTorchOn}
              barcodeScannerSettings={SCANNER_SETTINGS}
              onBarcodeScanned={handleScan}
              onMountError={onFailure}
            />
          </View>
        )}
        <View style={styles.guide}>
          {CORNER_STYLE_NAMES.map((name) => (
            <View key={name} style={[styles.corner, styles[name]]} />
          ))}
          {(isSearching || !isReady) && (
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          )}
        </View>
        <View style={styles.hint}>
          <AppText aria-live="polite" variant="smallStrong" align="center">
            {t(isSearching ? 'scanner.searching' : 'scanner.hint')}
          </AppText>
        </View>
        {isCameraOn && (
          <View style={styles.torch}>
            <IconButton
              variant={isTorchOn ? 'primary' : 'secondary'}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    marginHorizontal: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  camera: { flex: 1 },
  guide: {
    width: '72%',
    maxWidth: 320,
    flexBasis: 64,
    flexGrow: 1,
    maxHeight: 150,
    marginTop: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  hint: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.raised,
  },
  torch: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
