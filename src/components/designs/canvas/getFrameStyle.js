/** Returns the style that positions a view at `frame`, given in exported pixels. */
export function getFrameStyle({ x, y, width, height }, scale) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
