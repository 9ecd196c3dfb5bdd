import Svg, { Rect } from 'react-native-svg';

const WIDTH = 90;
const HEIGHT = 120;

/** Each shape is `[colorName, x, y, width, height, radius]`; colorName is a brand theme key. */
const SHAPES_BY_LAYOUT = {
  banner: [
    ['primary', 0, 0, 90, 70, 0],
    ['accent', 9, 9, 22, 22, 5],
    ['onPrimary', 9, 37, 56, 7, 2],
    ['accent', 9, 53, 40, 9, 3],
    ['tint', 9, 78, 72, 15, 4],
    ['tint', 9, 98, 72, 15, 4],
  ],
  civic: [
    ['tint', 0, 54, 90, 66, 0],
    ['primary', 0, 0, 90, 4, 0],
    ['accent', 9, 12, 20, 20, 10],
    ['primaryText', 34, 15, 42, 6, 2],
    ['border', 34, 25, 32, 4, 2],
    ['primary', 9, 38, 44, 9, 3],
    ['background', 9, 61, 72, 24, 4],
    ['background', 9, 90, 72, 24, 4],
  ],
  editorial: [
    ['primaryText', 15, 11, 60, 8, 0],
    ['text', 9, 26, 72, 1, 0],
    ['accent', 30, 35, 30, 36, 15],
    ['accent', 30, 53, 30, 18, 0],
    ['text', 20, 78, 50, 4, 0],
    ['border', 9, 92, 72, 3, 0],
    ['border', 9, 100, 72, 3, 0],
    ['border', 9, 108, 48, 3, 0],
  ],
};

export default function LayoutThumbnail({ layout, theme }) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} fill={theme.background} />
      {SHAPES_BY_LAYOUT[layout].map(([colorName, x, y, width, height, rx], index) => (
        <Rect key={index} fill={theme[colorName]} {...{ x, y, width, height, rx }} />
      ))}
    </Svg>
  );
}
