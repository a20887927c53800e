/** The isometric house. Its colours are the artwork's own and do not follow the theme. */
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Polygon, Rect, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';

const VIEW_BOX = { width: 320, height: 312 };
const GROUND_POINTS = '160,128 309,214 160,300 11,214';
const BOLT_PATH = 'M270 36l-17 23h11l-3 17 18-24h-11z';

// [colour, points], from back to front: path, walls, roof, panels, door, windows, meter.
const FACES = [
  ['#4FD8B0', '130.6,223 147.9,233 92.5,265 75.1,255'],
  ['#FFFFFF', '85.5,197 163.5,242 163.5,170 85.5,125'],
  ['#DDE6F5', '163.5,242 236.2,200 236.2,128 199.8,107 163.5,170'],
  ['#6C5CE7', '116.7,57 205.0,108 161.7,185 73.4,134'],
  ['#27306B', '121.0,73.8 140.9,85.3 127.5,109.2 107.6,97.7'],
  ['#27306B', '105.0,102.3 124.9,113.8 111.5,137.6 91.6,126.1'],
  ['#27306B', '144.4,87.3 164.3,98.8 150.9,122.7 131.0,111.2'],
  ['#27306B', '128.4,115.8 148.3,127.3 134.9,151.1 115.0,139.6'],
  ['#27306B', '167.8,100.8 187.7,112.3 174.3,136.2 154.4,124.7'],
  ['#27306B', '151.8,129.3 171.7,140.8 158.3,164.6 138.3,153.1'],
  ['#FF9500', '130.6,223 147.9,233 147.9,191 130.6,181'],
  ['#9BE8F0', '95.9,183 118.4,196 118.4,172 95.9,159'],
  ['#FFDE1A', '179.1,205 199.8,193 199.8,165 179.1,177'],
  ['#B7E335', '214.6,197.5 228.4,189.5 228.4,163.5 214.6,171.5'],
  ['#14201B', '218.0,180.5 224.9,176.5 224.9,171.5 218.0,175.5'],
];

const COINS = [...[270, 262, 254, 246].map((y) => ({ x: 186, y })), ...[280, 272].map((y) => ({ x: 154, y }))];

/** The decorative house, centred in its parent. */
export function HouseIllustration({ width = 220 }) {
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G strokeLinejoin="round">
          <Polygon points={GROUND_POINTS} fill="#00795C" stroke="#00795C" strokeWidth={16} />
          {FACES.map(([color, points]) => (
            <Polygon key={points} points={points} fill={color} stroke={color} strokeWidth={1.5} />
          ))}
          <Rect x={42} y={186} width={6} height={28} rx={3} fill="#14201B" />
          <Circle cx={45} cy={172} r={22} fill="#4FD8B0" />
          {COINS.map(({ x, y }) => (
            <G key={y}>
              <Ellipse cx={x} cy={y + 5} rx={17} ry={9} fill="#E07B00" />
              <Ellipse cx={x} cy={y} rx={17} ry={9} fill="#FFB52E" />
            </G>
          ))}
          <Text x={186} y={250} textAnchor="middle" fill="#FFFFFF" fontFamily={FONTS.display} fontSize={13}>
            €
          </Text>
          <Circle cx={266} cy={56} r={30} fill="#FFFFFF" />
          <Path d={BOLT_PATH} fill="#14201B" stroke="#14201B" strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}
