import type { GeoCoordinates } from "@fondly/api-contract";
import type { ReactNode } from "react";

import { useTheme } from "@/theme/theme-context";
import { FONT_FAMILIES } from "@/theme/typography";

import { SAMPLE_TOWN } from "../geo/sample-town";
import { convertOffset, type Offset } from "../geo/town-plan";

const PIXELS_PER_DEGREE = 9000;
const MARKER_PATH = "M0 0C-5-10-13-15-13-24a13 13 0 0 1 26 0C13-15 5-10 0 0Z";
const PALETTES = {
  light: { land: "#E9E6DF", road: "#FFFFFF", water: "#B4D4EE" },
  dark: { land: "#2C2F38", road: "#4C5160", water: "#24456B" },
};

/** Draws the sample town around a marker. It loads no tiles, so any other position has an empty background. */
export function SampleTownMap(center: GeoCoordinates): ReactNode {
  const { scheme, colors } = useTheme();
  const palette = PALETTES[scheme];

  function projectOffset(offset: Offset): string {
    const { lat, lng } = convertOffset(SAMPLE_TOWN, offset);
    const x = (lng - center.lng) * PIXELS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
    return `${x},${(center.lat - lat) * PIXELS_PER_DEGREE}`;
  }

  return (
    <svg
      viewBox="-240 -120 480 240"
      preserveAspectRatio="xMidYMid slice"
      style={{ width: "100%", height: "100%", background: palette.land }}
    >
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        {SAMPLE_TOWN.rivers.map(({ name, course }) => (
          <polyline
            key={name}
            points={course.map(projectOffset).join(" ")}
            stroke={palette.water}
            strokeWidth={14}
          />
        ))}
        {SAMPLE_TOWN.streets.map(({ name, from, to }) => (
          <polyline
            key={name}
            points={[from, to].map(projectOffset).join(" ")}
            stroke={palette.road}
            strokeWidth={6}
          />
        ))}
      </g>
      <path d={MARKER_PATH} fill={colors.accent} stroke="white" strokeWidth={2} />
      <circle cy={-24} r={4.5} fill="white" />
      <text
        y={108}
        textAnchor="middle"
        fontSize={11}
        fontFamily={FONT_FAMILIES.medium}
        fill={colors.textSecondary}
      >
        Preview map of {SAMPLE_TOWN.name}
      </text>
    </svg>
  );
}
