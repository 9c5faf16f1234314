import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { type ColorToken, FONT_FAMILY, useTheme } from '@/design';
import { LOGO_PATH } from '@/design/logo';

const WAVEFORM_BAR_HEIGHTS = [6, 12, 20, 14, 24, 10, 18, 26, 16, 8, 14, 20, 10, 6];

function Canvas({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 300 280"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}

interface PanelProps {
  transform: string;
  width: number;
  height: number;
  radius?: number;
  children: ReactNode;
}

function Panel({ transform, width, height, radius = height / 2, children }: PanelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect y={4} width={width} height={height} rx={radius} fill={colors.sandBorder} />
      <Rect
        width={width}
        height={height}
        rx={radius}
        fill={colors.surface}
        stroke={colors.sandBorder}
      />
      {children}
    </G>
  );
}

interface LabelProps {
  x: number;
  y: number;
  text: string;
  fontSize?: number;
  color?: ColorToken;
}

function Label({ text, fontSize = 15, color = 'text', ...position }: LabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      fontFamily={FONT_FAMILY.semibold}
      fontSize={fontSize}
      fill={colors[color]}
      {...position}
    >
      {text}
    </SvgText>
  );
}

/** A brand-coloured disc. `glyphPath` is stroked around its centre. */
function GlyphDisc({ x, y, glyphPath }: { x: number; y: number; glyphPath: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={18} fill={colors.brand} />
      <Path d={glyphPath} stroke={colors.onBrand} strokeWidth={2} />
    </G>
  );
}

const GLYPH_PATHS = {
  arrowUp: 'M0 7V-7M-6-1l6-6 6 6',
  microphone: 'M-3-6a3 3 0 0 1 6 0v4a3 3 0 0 1-6 0zM-7-2a7 7 0 0 0 14 0M0 5v4',
  check: 'M-6 0l4 5 8-10',
  bookmark: 'M-5-7h10v15l-5-4-5 4z',
  lock: 'M-7-2h14v10h-14zM-4-2v-3a4 4 0 0 1 8 0v3M0 2v2',
};

export function CaptureIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Path
        d={LOGO_PATH}
        transform="translate(104 0) scale(1.35)"
        fill={colors.brand}
        fillRule="evenodd"
      />
      <Panel transform="translate(20 144) rotate(-3)" width={236} height={52}>
        <Label x={20} y={31} text="Oh, also call the dentist" />
        <GlyphDisc x={210} y={26} glyphPath={GLYPH_PATHS.arrowUp} />
      </Panel>
      <Panel transform="translate(68 206) rotate(2)" width={214} height={52}>
        <GlyphDisc x={26} y={26} glyphPath={GLYPH_PATHS.microphone} />
        {WAVEFORM_BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={56 + index * 7.5}
            y={26 - height / 2}
            width={3.5}
            height={height}
            rx={1.75}
            fill={colors.brand}
          />
        ))}
        <Label x={170} y={30} text="0:07" fontSize={12} color="textSecondary" />
      </Panel>
    </Canvas>
  );
}

export function SortIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Path
        d={LOGO_PATH}
        transform="translate(103 8) scale(0.9)"
        fill={colors.brand}
        fillRule="evenodd"
      />
      <Path
        d="M98 52C76 62 70 90 72 120M202 52c22 10 28 42 26 76"
        stroke={colors.brand}
        strokeWidth={3}
        strokeDasharray="0.1 9"
      />
      <Panel transform="translate(6 138) rotate(-3)" width={136} height={116} radius={18}>
        <GlyphDisc x={32} y={32} glyphPath={GLYPH_PATHS.check} />
        <Label x={58} y={37} text="Task" fontSize={13} color="brandText" />
        <Label x={14} y={78} text="Call the dentist" />
        <Label x={14} y={98} text="Tomorrow, 9:00" fontSize={12} color="textSecondary" />
      </Panel>
      <Panel transform="translate(160 140) rotate(3)" width={136} height={116} radius={18}>
        <GlyphDisc x={32} y={32} glyphPath={GLYPH_PATHS.bookmark} />
        <Label x={58} y={37} text="Memory" fontSize={13} color="brandText" />
        <Label x={14} y={78} text="Spare key" />
        <Label x={14} y={98} text="Under the blue pot" fontSize={12} color="textSecondary" />
      </Panel>
    </Canvas>
  );
}

export function PrivacyIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Panel transform="translate(70 24) rotate(-3)" width={136} height={232} radius={26}>
        <Rect x={50} y={12} width={36} height={6} rx={3} fill={colors.border} />
        {[70, 52, 64, 40].map((lineWidth, index) => (
          <G key={lineWidth} transform={`translate(28 ${54 + index * 44})`}>
            <Circle r={13} fill={colors.highlight} />
            <Rect x={22} y={-9} width={lineWidth} height={7} rx={3.5} fill={colors.outline} />
            <Rect x={22} y={4} width={34} height={6} rx={3} fill={colors.border} />
          </G>
        ))}
      </Panel>
      <G transform="translate(210 196) scale(2.2)">
        <Circle r={21} fill={colors.sand} />
        <GlyphDisc x={0} y={0} glyphPath={GLYPH_PATHS.lock} />
      </G>
    </Canvas>
  );
}
