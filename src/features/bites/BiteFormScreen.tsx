import { useTranslation } from 'react-i18next';

import { EXPOSURES, type TickBite } from '@/shared/domain/bite';
import { BITE_TEXT_MAX } from '@/shared/domain/biteDraft';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ChoiceList } from '@/shared/ui/choices/ChoiceList';
import { DiscardGuard } from '@/shared/ui/dialogs/DiscardGuard';
import { ErrorNotice, Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

import { DateField } from './components/DateField';
import { PersonField } from './components/PersonField';
import { useBiteForm } from './useBiteForm';

type Props = { bite?: TickBite };

/** Logs a new bite, or edits the one that it is given. */
export function BiteFormScreen({ bite }: Props) {
  const { t } = useTranslation();
  const { draft, change, today, latest, dirty, nameError, error, busy, save } = useBiteForm(bite);

  return (
    <Screen
      title={bite ? t('bites.form.edit') : t('bites.log')}
      footer={
        <>
          <ErrorNotice text={error} />
          <Button label={t('common.action.save')} busy={busy} onPress={save} />
        </>
      }
    >
      <Card title={t('bites.field.exposure')}>
        <ChoiceList
          label={t('bites.field.exposure')}
          options={EXPOSURES.map((value) => ({ value, label: t(`bites.exposure.${value}`) }))}
          value={draft.exposure}
          onChange={(exposure) => change({ exposure })}
        />
        <Text variant="caption" muted>
          {t('bites.form.exposureHelp')}
        </Text>
      </Card>
      <Card>
        <PersonField value={draft.person} error={nameError} onChange={(person) => change({ person })} />
        <DateField value={draft.bittenAt} today={today} latest={latest} onChange={(bittenAt) => change({ bittenAt })} />
        <TextField
          label={t('bites.field.bodySite')}
          placeholder={t('bites.form.bodySiteExample')}
          limit={BITE_TEXT_MAX.bodySite}
          value={draft.bodySite}
          onChangeText={(bodySite) => change({ bodySite })}
        />
        <TextField
          multiline
          label={t('bites.field.notes')}
          limit={BITE_TEXT_MAX.notes}
          value={draft.notes}
          onChangeText={(notes) => change({ notes })}
        />
      </Card>
      <Notice tone="neutral" icon="lock-closed" text={t('bites.form.private')} />
      <DiscardGuard dirty={dirty} />
    </Screen>
  );
}
