import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BITE_TEXT_MAX } from '@/shared/domain/biteDraft';
import { Segmented } from '@/shared/ui/choices/Segmented';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

type Props = { value: string | null; error: string | null; onChange(person: string | null): void };

export function PersonField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  // Kept here, so that a stray tap on "Me" does not lose what was typed.
  const [name, setName] = useState(value ?? '');

  function rename(typed: string) {
    setName(typed);
    onChange(typed);
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="bodyStrong">{t('bites.field.person')}</Text>
        <Segmented
          label={t('bites.field.person')}
          options={[
            { value: 'me', label: t('bites.me') },
            { value: 'other', label: t('bites.form.someoneElse') },
          ]}
          value={value === null ? 'me' : 'other'}
          onChange={(who) => onChange(who === 'me' ? null : name)}
        />
      </Stack>
      {value !== null && (
        <TextField
          label={t('bites.field.name')}
          autoCapitalize="words"
          autoCorrect={false}
          limit={BITE_TEXT_MAX.person}
          error={error}
          value={value}
          onChangeText={rename}
        />
      )}
    </>
  );
}
