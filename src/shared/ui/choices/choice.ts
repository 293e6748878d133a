import type { IconName } from '@/shared/ui/Icon';

export type Option<Value> = { value: Value; label: string; help?: string; icon?: IconName };

/** One of a few. `label` names the group for screen readers. */
export type ChoiceProps<Value> = { label: string; options: readonly Option<Value>[]; value: Value | null; onChange(value: Value): void };
