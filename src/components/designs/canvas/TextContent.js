import { StyleSheet, View } from 'react-native';
import IconContent from './IconContent.js';
import TextLine from './TextLine.js';
import { getFrameStyle } from './getFrameStyle.js';

const MARKER_GLYPH_RATIO = 0.58;

function Plate({ element: { frame, plate }, scale }) {
  const { outset, radius, color } = plate;
  const plateFrame = {
    x: -outset,
    y: -outset,
    width: frame.width + 2 * outset,
    height: frame.height + 2 * outset,
  };
  return (
    <View
      style={[
        getFrameStyle(plateFrame, scale),
        { backgroundColor: color, borderRadius: radius * scale },
      ]}
    />
  );
}

function Marker({ element: { frame, marker, font }, scale }) {
  const { size, fill, color, icon, label } = marker;
  const disc = { x: 0, y: 0, width: size, height: size };
  const glyphSize = size * MARKER_GLYPH_RATIO;
  const discStyle = getFrameStyle({ ...disc, y: (frame.height - size) / 2 }, scale);
  return (
    <View
      style={[
        styles.marker,
        discStyle,
        { backgroundColor: fill, borderRadius: (size * scale) / 2 },
      ]}
    >
      {icon ? (
        <IconContent element={{ name: icon, color, frame: { width: glyphSize } }} scale={scale} />
      ) : (
        <TextLine
          text={label}
          frame={disc}
          font={font}
          fontSize={glyphSize}
          color={color}
          scale={scale}
        />
      )}
    </View>
  );
}

export default function TextContent({ element, scale }) {
  const { lines, textFrame, font, fontSize, color, align, plate, marker } = element;
  const lineHeight = textFrame.height / lines.length;
  return (
    <>
      {plate && <Plate element={element} scale={scale} />}
      {marker && <Marker element={element} scale={scale} />}
      {lines.map((line, index) => (
        <TextLine
          key={index}
          text={line}
          frame={{ ...textFrame, y: textFrame.y + index * lineHeight, height: lineHeight }}
          font={font}
          fontSize={fontSize}
          color={color}
          align={marker ? 'left' : align}
          scale={scale}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ marker: { alignItems: 'center', justifyContent: 'center' } });
