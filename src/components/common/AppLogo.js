import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATHS, LOGO_SIZE } from '../../design/logoPaths.js';
import { THEMES } from '../../design/tokens.js';

export default function AppLogo({ size = 64 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Rect width={LOGO_SIZE} height={LOGO_SIZE} rx={24} fill={THEMES.light.primary} />
      {LOGO_PATHS.map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} />
      ))}
    </Svg>
  );
}
