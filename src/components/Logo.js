import Svg, { Path } from 'react-native-svg';

/** The mark of assets/icon.svg: a shield around a pulse. */
export const Logo = ({ size, color }) => (
  <Svg width={size} height={size} viewBox="27 27 54 54">
    <Path
      d="M54 31l19 7v15c0 12-8 20-19 25c-11-5-19-13-19-25V38z M42 55h5l4-10l6 18l4-8h5"
      fill="none"
      stroke={color}
      strokeWidth={3.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
