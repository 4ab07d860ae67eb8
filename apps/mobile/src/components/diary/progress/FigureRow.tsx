import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';

interface Figure {
  label: string;
  value: string;
  testID?: string;
}

/** Labelled figures side by side; they wrap under large text. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <Row align="flex-start" isWrapping>
      {figures.map(({ label, value, testID }, index) => (
        <Column key={index} accessible testID={testID} style={styles.figure}>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText variant="title" isNumeric>
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
