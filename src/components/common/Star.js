import { Polygon } from 'react-native-svg';

const VERTEX_COUNT = 16;
/** Inner to outer radius of the star formed by two overlapping squares. */
const INNER_RADIUS_RATIO = 0.7654;

/** An eight-point star around the origin of the enclosing `Svg`. */
export const Star = ({ radius, ...polygonProps }) => {
  const points = Array.from({ length: VERTEX_COUNT }, (_, vertexIndex) => {
    const angle = (2 * Math.PI * vertexIndex) / VERTEX_COUNT;
    const distance = radius * (vertexIndex % 2 === 0 ? 1 : INNER_RADIUS_RATIO);
    return [Math.cos(angle), Math.sin(angle)]
      .map(component => (component * distance).toFixed(2))
      .join(',');
  });

  return (
    <Polygon
      points={points.join(' ')}
      strokeLinejoin="round"
      {...polygonProps}
    />
  );
};
