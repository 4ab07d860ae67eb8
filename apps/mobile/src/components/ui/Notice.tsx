import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

const TONES = {
  info: { color: 'accent', icon: 'information-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
  warning: { color: 'warning', icon: 'warning-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'info', children }: NoticeProps): ReactElement {
  const { tints } = useTheme();
  const { color, icon } = TONES[tone];
  return (
    <Column
      role={tone === 'error' ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, { backgroundColor: tints[color] }]}
    >
      <Row align="flex-start">
        <Icon name={icon} size={18} color={color} />
        <AppText variant="small" isFlexible>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radii.card } });
