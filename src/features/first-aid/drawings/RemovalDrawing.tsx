import Svg, { G, Rect } from 'react-native-svg';

import { pigments } from '@/shared/theme/tokens';

import { GripScene, PullScene, SealScene, SearchScene, WashScene } from './scenes';

const SCENES = { grip: GripScene, pull: PullScene, seal: SealScene, wash: WashScene, search: SearchScene };

type Props = { step: keyof typeof SCENES; size: number };

export function RemovalDrawing({ step, size }: Props) {
  const Scene = SCENES[step];
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <Rect width={120} height={120} fill={pigments.paper} />
      <G fill="none" stroke={pigments.ink} strokeWidth={1.1} strokeLinecap="round" strokeLinejoin="round">
        <Scene />
      </G>
    </Svg>
  );
}
