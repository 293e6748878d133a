import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { useTheme } from '@/shared/theme/useTheme';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: string };

const POINTS_ALONG_THE_LINE = /back|forward|undo|send/;
const mirrored = { transform: [{ scaleX: -1 }] };

/** Always decoration: the word beside it, or its button's label, carries the meaning. */
export function Icon({ name, size = 20, color }: Props) {
  const { colors, direction } = useTheme();
  const style = direction === 'rtl' && POINTS_ALONG_THE_LINE.test(name) ? mirrored : undefined;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.muted} style={style} />;
}
