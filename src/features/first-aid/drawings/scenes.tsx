import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { pigments } from '@/shared/theme/tokens';

import { Skin } from './Skin';
import { Tick } from './Tick';
import { Tweezers } from './Tweezers';

export function GripScene() {
  return (
    <>
      <Skin surface="M-4 94Q50 86 124 96" />
      <Path d="M38 91Q52 107 67 91.3Z" fill={pigments.rash} stroke="none" opacity={0.7} />
      <Tweezers transform="translate(51 93.5) rotate(-6) scale(1.15)" />
    </>
  );
}

export function PullScene() {
  return (
    <>
      <Skin surface="M-4 102C30 102 44 99 51 85Q54 81 57 85C64 99 84 102 124 102" />
      <Path d="M47.5 92L52 85Q54 82.5 56 85L61 92Q54 98 47.5 92Z" fill={pigments.rash} stroke="none" opacity={0.7} />
      <Tweezers transform="translate(52 77) rotate(6)" />
      <Path d="M96 8L109 24H101V41H91V24H83Z" fill={pigments.pointer} stroke="none" />
    </>
  );
}

export function SealScene() {
  return (
    <>
      <Ellipse cx={60} cy={106} rx={40} ry={4} fill={pigments.ink} stroke="none" opacity={0.12} />
      <Path d="M37 30V35Q28 39 28 49V96Q28 106 38 106H82Q92 106 92 96V49Q92 39 83 35V30Z" fill={pigments.chalk} />
      <Path d="M32 55H88V95Q88 102 81 102H39Q32 102 32 95Z" fill={pigments.rinse} stroke="none" opacity={0.55} />
      <Path d="M37 61V84M37 90V92" stroke={pigments.chalk} strokeWidth={3} />
      <Tick transform="translate(72 66) rotate(210) scale(0.56)" />
      <Rect x={33} y={15} width={54} height={15} rx={3} fill={pigments.pointer} />
      <Path d="M39 19V26M46 19V26M53 19V26M60 19V26M67 19V26M74 19V26M81 19V26" stroke={pigments.chalk} opacity={0.5} />
    </>
  );
}

const BUBBLES = [
  [52, 73, 6],
  [77, 72, 5.5],
  [69, 70, 7],
  [60, 72, 7],
  [66, 78, 4.5],
  [88, 55, 4],
  [97, 47, 2.5],
  [44, 52, 3],
];

export function WashScene() {
  return (
    <>
      <Path d="M86 20V12H92V20M80 7H98A2.5 2.5 0 0 1 98 12H80A2.5 2.5 0 0 1 80 7Z" fill={pigments.steelShade} />
      <Path d="M59.5 38H70.5L72 72H58Z" fill={pigments.rinse} stroke="none" />
      <Path d="M63 43V53M67.5 48V60" stroke={pigments.chalk} />
      <Path d="M124 19H74Q58 19 58 35V39H72V36Q72 32 77 32H124Z" fill={pigments.steel} />
      <Path d="M70 82L95 69C101 66 104 72 99 76L80 90Z" fill={pigments.skinShade} />
      <Path d="M10 84L26 80C36 72 44 73 54 77L76 84L101 75C108 73 110 80 104 83L78 98Q70 102 60 101L34 99L12 104Z" fill={pigments.skin} />
      <Path d="M52 76.5L72 80C79 81.5 78 89 71 89H52" fill={pigments.skin} />
      <Path d="M-4 84L13 80L19 106L-4 111Z" fill={pigments.pointer} />
      {BUBBLES.map(([cx, cy, r]) => (
        <Circle key={cx} cx={cx} cy={cy} r={r} fill={pigments.chalk} stroke={pigments.rinseShade} />
      ))}
      <Path d="M62 106Q57 114 62 114T62 106M78 103Q73 111 78 111T78 103" fill={pigments.rinseShade} stroke="none" />
    </>
  );
}

const HALF_BODY =
  'M0 25H3V28C4 31 12 30 14 36L18 52L22 65Q25 72 21 72Q18 72 18 67L13 55L10.5 44L9.5 56Q12 64 11.5 72L10 89L8.5 106Q14 112 8 112H4Q2.5 112 3 106L2.5 89L1 72H0';

/** Behind the ear, armpit, waist, groin, back of the knee and ankle. */
const HIDING_PLACES = [
  [-7, 19],
  [-10.5, 42],
  [7, 58],
  [-3, 69],
  [6.5, 88],
  [-6, 104],
];

export function SearchScene() {
  return (
    <>
      <G transform="translate(36 0)" fill={pigments.skin}>
        <Path d={HALF_BODY} transform="translate(-0.2 0)" />
        <Path d={HALF_BODY} transform="translate(0.2 0) scale(-1 1)" />
        <Ellipse cy={17.5} rx={7} ry={8.5} />
        {HIDING_PLACES.map(([cx, cy]) => (
          <Circle key={cy} cx={cx} cy={cy} r={3.2} fill={pigments.pointer} stroke={pigments.chalk} />
        ))}
      </G>
      <Path d="M47 56L67 48" stroke={pigments.pointer} strokeDasharray="1 3" />
      <Path d="M97 61L108 83" strokeWidth={7} />
      <Circle cx={88} cy={42} r={22} fill={pigments.steel} />
      <Circle cx={88} cy={42} r={18.5} fill={pigments.flesh} />
      <Tick transform="translate(93 30) rotate(200) scale(0.44)" />
    </>
  );
}
