import { Ellipse, G, Path } from 'react-native-svg';

import { pigments } from '@/shared/theme/tokens';

const LEGS = 'M7 -19L15 -17L19 -11L18 -6M10 -23L20 -24L26 -19L28 -13M12 -28L21 -32L27 -37L28 -44M12 -33L19 -41L21 -50L19 -57';

type Props = { transform: string };

/** A tick seen from its back, head down, with the tip of its mouthparts at the origin. */
export function Tick({ transform }: Props) {
  return (
    <G transform={transform}>
      <G stroke={pigments.umber} strokeWidth={2}>
        <Path d={LEGS} />
        <Path d={LEGS} transform="scale(-1 1)" />
      </G>
      <Path d="M-4.5 -17V-11L-2.5 -9L-1.5 -1L0 1L1.5 -1L2.5 -9L4.5 -11V-17Z" fill={pigments.umber} />
      <Path d="M-5 -15C-12 -19 -16 -29 -16 -38C-16 -48 -9 -55 0 -55S16 -48 16 -38C16 -29 12 -19 5 -15Z" fill={pigments.chestnut} />
      <Path d="M-7 -37Q-10 -43 -7 -49M0 -39V-51M7 -37Q10 -43 7 -49" stroke={pigments.umber} strokeWidth={0.8} />
      <Ellipse cy={-24.5} rx={8} ry={9.5} fill={pigments.umber} stroke="none" />
      <Path d="M-13 -37Q-13.5 -44 -10 -48" stroke={pigments.chalk} opacity={0.45} />
    </G>
  );
}
