import { HStack, Text, VStack } from '@expo/ui/swift-ui';
import { font, frame, lineLimit, minimumScaleFactor, opacity, padding } from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { MirrorFace } from './face';

/** The Live Activity, in the system's own colours. Like the widgets' layout, it runs alone. */
export function swiftActivity(face: MirrorFace, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const words = (text: string, size: number) => (
    <Text
      modifiers={[
        font({ size, weight: size > 12 ? 'bold' : 'medium', design: 'rounded' }),
        lineLimit(1),
        minimumScaleFactor(0.5),
        opacity(environment.isStale ? 0.6 : 1),
      ]}
    >
      {text}
    </Text>
  );
  const strip = (inset: number) => (
    <VStack alignment="leading" spacing={6} modifiers={[padding({ all: inset })]}>
      <HStack spacing={8}>
        {face.items.map((item, index) => (
          <VStack
            key={index}
            alignment="leading"
            spacing={0}
            modifiers={[frame({ maxWidth: 1000, alignment: 'leading' })]}
          >
            {words(item.label, 12)}
            {words(item.text, 20)}
          </VStack>
        ))}
      </HStack>
      {words(face.asOf, 11)}
    </VStack>
  );
  const first = face.items[0];
  // The compact forms have no room for the time, so they drop a value that has gone stale.
  const value = first && !environment.isStale ? first.text : '—';
  return {
    banner: strip(16),
    expandedBottom: strip(4),
    compactLeading: words(first ? first.label : '', 12),
    compactTrailing: words(value, 14),
    minimal: words(value, 12),
  };
}
