// The library calls these functions outside React, where the compiler's cache does not exist.
'use no memo';

import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import type { ColorScheme } from '@/constants/color-scheme';
import { FONTS, RADII, SPACING } from '@/constants/theme';

import { columnPaths } from './column-paths';
import type { Face, Figure, Tile } from './face';

/** In dp. */
interface Box {
  width: number;
  height: number;
}

const INSET = SPACING.md;
/** The room that text takes above and below the graph. */
const TEXT_HEIGHT = { small: 80, large: 150 };

/** Every Android widget. The launcher decides the box, and the graphs take what the text leaves. */
export function androidWidget(face: Face, scheme: ColorScheme, box: Box) {
  const { size, tiles, palette } = face;
  const width = box.width - 2 * INSET;
  const height = box.height - 2 * INSET;

  const words = (text: string, fontSize: number, tone: 'text' | 'quiet', maxLines = 1) => (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize,
        fontFamily: tone === 'text' ? FONTS.heavy : FONTS.semibold,
        color: palette[tone][scheme] as HexColor,
      }}
    />
  );
  const figure = ({ label, text }: Figure, fontSize: number, room: number) => (
    <FlexWidget key={label} style={{ width: room }}>
      {words(label, 12, 'quiet')}
      {words(text, fontSize, 'text')}
    </FlexWidget>
  );
  const graph = (tile: Tile, room: Box) => {
    if (tile.columns.length === 0 || room.height < SPACING.md) return null;
    const { recorded, blank, viewBox } = columnPaths(tile.columns, room.height);
    const svg =
      `<svg xmlns="http://www.w3.org/2000/svg" width="${room.width}" height="${room.height}" ` +
      `viewBox="${viewBox}" preserveAspectRatio="none"><path d="${recorded}" fill="${tile.color[scheme]}"/>` +
      `<path d="${blank}" fill="${palette.hairline[scheme]}"/></svg>`;
    return <SvgWidget svg={svg} style={room} />;
  };
  const pair = (first: number) => (
    <FlexWidget style={{ flex: 1, flexDirection: 'row', alignItems: 'center' }}>
      {tiles.slice(first, first + 2).map((tile) => (
        <FlexWidget key={tile.key} style={{ width: width / 2, flexDirection: 'row', alignItems: 'center' }}>
          {figure(tile, 18, width * 0.3)}
          {graph(tile, { width: width * 0.16, height: 28 })}
        </FlexWidget>
      ))}
    </FlexWidget>
  );

  const content = () => {
    if (face.notice) return [words(face.notice.label, 20, 'text'), words(face.notice.text, 13, 'quiet', 2)];
    if (size === 'medium') return [pair(0), pair(2)];
    const tile = tiles[0]!;
    return [
      figure(tile, size === 'large' ? 44 : 26, width),
      graph(tile, { width, height: height - TEXT_HEIGHT[size] }),
    ];
  };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.url }}
      accessibilityLabel={face.spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: INSET,
        borderRadius: RADII.card,
        backgroundColor: palette.card[scheme] as HexColor,
      }}
    >
      <FlexWidget style={{ flex: 1, width }}>{content()}</FlexWidget>
      <FlexWidget style={{ flexDirection: 'row' }}>
        {face.stats.map((stat) => figure(stat, 17, width / face.stats.length))}
      </FlexWidget>
      <FlexWidget style={{ width, flexDirection: 'row', justifyContent: 'space-between' }}>
        {words(face.asOf, 11, 'quiet')}
        {words(size === 'small' ? '' : face.period, 11, 'quiet')}
      </FlexWidget>
    </FlexWidget>
  );
}
