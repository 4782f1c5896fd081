import type { MapViewProps } from "@commonkeep/app/src/services/types";
import { useTheme } from "@commonkeep/app/src/theme/useTheme";
import Svg, { Circle, Path, Rect } from "react-native-svg";

const PALETTES = {
  light: { land: "#E9EDE3", park: "#C8E2BF", water: "#B9DAF0", road: "#FFFFFF" },
  dark: { land: "#1E293B", park: "#1B3A32", water: "#182B4B", road: "#334155" },
};

/** A drawn street map, because react-native-maps does not run in a browser. */
export function BrowserMapView({ radiusKm }: MapViewProps) {
  const { colors, scheme } = useTheme();
  const palette = PALETTES[scheme];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 140" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={140} fill={palette.land} />
      <Path d="M262 0h98v58l-88 8z" fill={palette.park} />
      <Path d="M0 104q48-8 66 36H0z" fill={palette.water} />
      <Path
        d="M0 50l360-32M0 100l360-18M84 0l20 140M176 0l24 140M256 0l16 140"
        stroke={palette.road}
        strokeWidth={8}
      />
      <Circle cx={180} cy={70} r={radiusKm ? 58 : 24} fill={colors.primary} opacity={0.2} />
      <Circle
        cx={180}
        cy={70}
        r={9}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </Svg>
  );
}
