/* eslint-disable react/jsx-key -- The extension builds each tree once, without React. */
import { Chart, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { Face, Tile } from './face';

/**
 * Every iOS widget. Babel turns the function into a string that the extension runs alone, so it may use only
 * its arguments and @expo/ui. Until the app has stored a face, its props are empty.
 */
export function swiftWidget(face: Face | Record<string, never>, environment: WidgetEnvironment) {
  'widget';
  if (!face.palette) {
    return <Image systemName="waveform.path.ecg" modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const scheme = environment.colorScheme ?? 'light';
  const { palette, tiles } = face;
  const wide = frame({ maxWidth: 1000, alignment: 'leading' });

  const words = (text: string, size: number, tone: 'text' | 'quiet', lines = 1) => (
    <Text
      modifiers={[
        font({ size, weight: tone === 'text' ? 'heavy' : 'semibold', design: 'rounded' }),
        foregroundStyle(palette[tone][scheme]),
        lineLimit(lines),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );
  const figure = (label: string, text: string, size: number) => (
    <VStack alignment="leading" spacing={0} modifiers={[wide]}>
      {words(label, 12, 'quiet')}
      {words(text, size, 'text')}
    </VStack>
  );
  const graph = (tile: Tile) =>
    tile.columns.length === 0 ? (
      <Spacer />
    ) : (
      <Chart
        type="bar"
        showGrid={false}
        animate={false}
        data={tile.columns.map((share, index) => ({
          x: String(index),
          y: share || 0.02,
          color: (share ? tile.color : palette.hairline)[scheme],
        }))}
        // The chart has no setting for its scale: an invisible rule holds the top in place.
        referenceLines={[{ x: '0', y: 1, color: '#00000000' }]}
      />
    );
  const pair = (first: number) => (
    <HStack spacing={16}>
      {[tiles[first], tiles[first + 1]].map((tile) => (
        <HStack spacing={8} modifiers={[wide]}>
          {tile ? [figure(tile.label, tile.text, 20), graph(tile)] : <Spacer />}
        </HStack>
      ))}
    </HStack>
  );

  const content = () => {
    if (face.notice) {
      return [
        <Image systemName="lock.fill" size={20} color={palette.quiet[scheme]} />,
        words(face.notice.label, 20, 'text'),
        words(face.notice.text, 13, 'quiet', 2),
        <Spacer />,
      ];
    }
    if (face.size === 'medium') return [pair(0), pair(2)];
    return tiles.map((tile) => [figure(tile.label, tile.text, face.size === 'large' ? 44 : 30), graph(tile)]);
  };

  return (
    <VStack
      alignment="leading"
      spacing={8}
      modifiers={[
        accessibilityElement('ignore'),
        accessibilityLabel(face.spoken),
        containerBackground(palette.card[scheme], 'widget'),
        widgetURL(face.url),
      ]}
    >
      {content()}
      {face.stats.length > 0 ? (
        <HStack>{face.stats.map((stat) => figure(stat.label, stat.text, 17))}</HStack>
      ) : (
        []
      )}
      <HStack>
        {words(face.asOf, 11, 'quiet')}
        <Spacer />
        {face.size !== 'small' && face.period ? words(face.period, 11, 'quiet') : []}
      </HStack>
    </VStack>
  );
}
