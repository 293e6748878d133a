import { useState, type ComponentType } from 'react';

import type { ChoiceProps } from '@/shared/ui/choice';
import { LinkRow } from '@/shared/ui/LinkRow';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

type Props = ChoiceProps<number> & { Choices: ComponentType<ChoiceProps<number>> };

/** Shows what is chosen, and opens the choices in a sheet. */
export function ChoiceRow({ Choices, label, options, value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(next: number) {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <LinkRow label={label} trailing={<Text muted>{chosen?.label}</Text>} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Choices label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
