import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';

interface MeterRowProps extends ComponentProps<typeof ProgressBar> {
  title: string;
  valueText: string;
  caption?: string;
  testID?: string;
}

/** A `ListGroup` row with a titled progress bar. */
export function MeterRow({
  title,
  valueText,
  caption,
  testID,
  ...barProps
}: MeterRowProps): ReactElement {
  return (
    <Column accessible testID={testID} gap="xs" style={styles.row}>
      <Row>
        <AppText variant="label" isFlexible>
          {title}
        </AppText>
        <AppText variant="small" color="secondary" isNumeric>
          {valueText}
        </AppText>
      </Row>
      <ProgressBar {...barProps} />
      {caption ? (
        <AppText variant="caption" color="tertiary">
          {caption}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
