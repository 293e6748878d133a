import { useState } from 'react';

import { Sheet } from '@/shared/ui/dialogs/Sheet';
import type { IconName } from '@/shared/ui/Icon';
import { LinkRow } from '@/shared/ui/rows/LinkRow';

import type { ChoiceProps } from './choice';
import { ChoiceList } from './ChoiceList';

type Props<Value> = ChoiceProps<Value> & { icon: IconName };

/** Shows what is chosen, and opens the list of choices in a sheet. */
export function ChoiceRow<Value extends string | number>({ icon, label, options, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(next: Value) {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <LinkRow icon={icon} label={label} help={chosen?.label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <ChoiceList label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
