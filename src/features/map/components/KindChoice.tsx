import { useTranslation } from 'react-i18next';

import { PIN_KINDS, type PinKind } from '@/shared/domain/pin';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { Mode } from '@stillgrass/contract/mode';

import { KindGlyph } from './KindGlyph';

type Props = { mode: Mode; value: PinKind; onChange(kind: PinKind): void };

/** Three to a line, or fewer where a word needs the room. */
const tile = {
  flexGrow: 1,
  minWidth: '30%',
  maxWidth: '100%',
  alignItems: 'center',
  gap: space.xs,
  paddingVertical: space.sm,
  paddingHorizontal: space.xs,
  borderWidth: 1,
  borderRadius: radius.md,
} as const;
const evenWidth = { minWidth: 80 };

export function KindChoice({ mode, value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{t('map.sheet.kind')}</Text>
      <Row role="radiogroup" aria-label={t('map.sheet.kind')} wrap align="stretch">
        {PIN_KINDS[mode].map((kind) => {
          const [ink, backgroundColor, borderColor] =
            kind === value ? [colors.onAccent, colors.accent, colors.accent] : [colors.text, colors.well, colors.border];
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={kind === value}
              onPress={() => onChange(kind)}
              style={[tile, { backgroundColor, borderColor }]}
            >
              <KindGlyph kind={kind} size={28} color={ink} />
              <Text color={ink} center style={evenWidth}>
                {t(`map.kind.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}
