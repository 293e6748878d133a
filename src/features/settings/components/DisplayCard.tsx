import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { TEXT_SIZES, THEMES, UNITS, type Settings } from '@/shared/state/settings';
import { textSizes } from '@/shared/theme/tokens';
import { Card } from '@/shared/ui/Card';
import type { ChoiceProps } from '@/shared/ui/choices/choice';
import { Segmented } from '@/shared/ui/choices/Segmented';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { settings: Pick<Settings, 'units' | 'theme' | 'textSize'>; onChange(patch: Partial<Settings>): void };

export function DisplayCard({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card caption={t('settings.display.title')}>
      <LabelledChoice
        label={t('settings.display.units.label')}
        options={UNITS.map((value) => ({ value, label: format.isolate(t(`settings.display.units.${value}`)) }))}
        value={settings.units}
        onChange={(units) => onChange({ units })}
      />
      <LabelledChoice
        label={t('settings.display.theme.label')}
        options={THEMES.map((value) => ({ value, label: t(`settings.display.theme.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => onChange({ theme })}
      />
      <LabelledChoice
        label={t('settings.display.textSize')}
        options={TEXT_SIZES.map((value) => ({ value, label: format.percent(100 * textSizes[value]) }))}
        value={settings.textSize}
        onChange={(textSize) => onChange({ textSize })}
      />
    </Card>
  );
}

function LabelledChoice<Value extends string>(choice: ChoiceProps<Value>) {
  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{choice.label}</Text>
      <Segmented {...choice} />
    </Stack>
  );
}
