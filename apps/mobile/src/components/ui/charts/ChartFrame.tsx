import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  height: number;
  children: (width: number) => ReactNode;
}

/** Gives a chart the available width. Charts are decorative: their values also appear as text. */
export function ChartFrame({ height, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
