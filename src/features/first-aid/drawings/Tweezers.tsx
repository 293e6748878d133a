import { G, Path } from 'react-native-svg';

import { pigments } from '@/shared/theme/tokens';

import { Tick } from './Tick';

type Props = { transform: string };

/** Fine tips closed on a tick's head, one behind it and one in front, clear of its body. */
export function Tweezers({ transform }: Props) {
  return (
    <G transform={transform}>
      <Path d="M-6 -9L30 -22Q56 -36 96 -44V-35Q60 -29 32 -18Z" fill={pigments.steelShade} />
      <Tick transform="rotate(-14 0 -7)" />
      <Path d="M-7 -6.5L34 -12Q62 -19 96 -34V-24Q64 -10 35 -7.5L-6 -5Z" fill={pigments.steel} />
      <Path d="M56 -16.5L57 -13.5M60 -18L61.2 -14.5M64 -19.5L65.3 -15.7M68 -21L69.4 -17" strokeWidth={0.7} />
    </G>
  );
}
