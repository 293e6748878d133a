import { useTranslation } from 'react-i18next';

import { PIN_KINDS, type PinKind } from '@/shared/domain/pin';
import { radius, space } from '@/shared/theme/tokens';
import { RadioTile } from '@/shared/ui/choices/RadioTile';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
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
  borderRadius: radius.md,
} as const;
const evenWidth = { minWidth: 80 };

export function KindChoice({ mode, value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{t('map.sheet.kind')}</Text>
      <Row role="radiogroup" aria-label={t('map.sheet.kind')} wrap align="stretch">
        {PIN_KINDS[mode].map((kind) => (
          <RadioTile key={kind} outlined chosen={kind === value} onPress={() => onChange(kind)} style={tile}>
            {(ink) => (
              <>
                <KindGlyph kind={kind} size={28} color={ink} />
                <Text color={ink} center style={evenWidth}>
                  {t(`map.kind.${kind}`)}
                </Text>
              </>
            )}
          </RadioTile>
        ))}
      </Row>
    </Stack>
  );
}
