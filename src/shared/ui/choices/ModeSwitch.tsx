import { useTranslation } from 'react-i18next';

import { useLargeText } from '@/shared/theme/useTheme';
import { ModeGlyph } from '@/shared/ui/ModeGlyph';
import { MODES, type Mode } from '@stillgrass/contract/mode';

import { Segmented } from './Segmented';

type Props = { value: Mode; onChange(mode: Mode): void };

export function ModeSwitch(props: Props) {
  const { t } = useTranslation();
  const largeText = useLargeText();

  return (
    <Segmented
      label={t('common.mode.label')}
      options={MODES.map((mode) => ({ value: mode, label: t(`common.mode.${mode}`) }))}
      drawGlyph={(mode, color) => !largeText && <ModeGlyph mode={mode} size={22} color={color} />}
      {...props}
    />
  );
}
