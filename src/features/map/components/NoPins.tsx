import { useTranslation } from 'react-i18next';

import { radius, space, tint } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { ModeGlyph } from '@/shared/ui/ModeGlyph';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import type { Mode } from '@stillgrass/contract/mode';

/** An empty state on its side, so that it leaves the map its room. */
export function NoPins({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const { accent } = useTheme().colors;
  const largeText = useLargeText();

  return (
    <Row gap="md" style={{ paddingTop: space.lg, paddingBottom: space.md }}>
      {!largeText && (
        <Stack style={{ padding: space.sm, borderRadius: radius.round, backgroundColor: tint(accent) }}>
          <ModeGlyph mode={mode} size={32} color={accent} />
        </Stack>
      )}
      <Stack gap="none" fill>
        <Text role="heading" variant="subheading">
          {t(`map.${mode}.empty`)}
        </Text>
        <Text variant="caption" muted>
          {t(`map.${mode}.emptyHelp`)}
        </Text>
      </Stack>
    </Row>
  );
}
