import { Button, Gauge, ProgressView, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  scaleEffect,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { IosWidgetProps } from './widgetTimelines';

// Babel serializes each 'widget' function, and the extension evaluates it with only the @expo/ui
// exports in scope. It can therefore use no other import, constant or function of the app.

export function CalorieLayout(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = props.colors?.[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const content = props.contents?.[0];
  const background = containerBackground(colors?.card ?? 'clear', 'widget');
  if (!colors || !content)
    return (
      <VStack modifiers={[background]}>
        <Text modifiers={[font({ textStyle: 'footnote' })]}>{props.message ?? ''}</Text>
      </VStack>
    );
  return (
    <VStack spacing={6} modifiers={[background, accessibilityLabel(content.accessibilityLabel)]}>
      <ZStack modifiers={[frame({ width: 100, height: 100 })]}>
        <Gauge
          value={content.fraction}
          modifiers={[gaugeStyle('circularCapacity'), tint(colors.accent), scaleEffect(1.7)]}
        />
        <VStack spacing={0}>
          <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.text)]}>
            {content.value}
          </Text>
          <Text modifiers={[font({ textStyle: 'caption' }), foregroundStyle(colors.secondary)]}>
            {content.caption}
          </Text>
        </VStack>
      </ZStack>
      <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.secondary)]}>
        {content.footer}
      </Text>
    </VStack>
  );
}

export function WaterLayout(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = props.colors?.[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const tapTimesMs = props.tapTimesMs ?? [];
  const content = props.contents?.[tapTimesMs.length];
  const background = containerBackground(colors?.card ?? 'clear', 'widget');
  if (!colors || !content)
    return (
      <VStack modifiers={[background]}>
        <Text modifiers={[font({ textStyle: 'footnote' })]}>{props.message ?? ''}</Text>
      </VStack>
    );
  return (
    <VStack spacing={6} modifiers={[background]}>
      <Text
        modifiers={[font({ textStyle: 'title2', weight: 'bold' }), foregroundStyle(colors.water)]}
      >
        {content.value}
      </Text>
      <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.secondary)]}>
        {content.caption}
      </Text>
      <ProgressView value={content.fraction} modifiers={[tint(colors.water)]} />
      <Button
        target="addGlass"
        // The extension merges the returned props into the current timeline entry.
        onPress={() => ({ tapTimesMs: tapTimesMs.concat(Date.now()) })}
        modifiers={[
          buttonStyle('borderedProminent'),
          tint(colors.water),
          accessibilityLabel(content.accessibilityLabel),
        ]}
      >
        <Text
          modifiers={[
            font({ textStyle: 'headline' }),
            foregroundStyle(colors.onFill),
            frame({ minWidth: 90, minHeight: 30 }),
          ]}
        >
          {content.footer}
        </Text>
      </Button>
    </VStack>
  );
}
