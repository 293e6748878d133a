import { useTranslation } from 'react-i18next';

import { memoise } from '@/shared/domain/memoise';
import type { Mode } from '@stillgrass/contract/mode';

import { Plate } from './Plate';
import { COMPARISON_SHEETS } from './sheets/comparisonSheets';

const sheetOf = memoise((mode: Mode) => COMPARISON_SHEETS[mode]());

type Props = { mode: Mode };

export function ComparisonPlate({ mode }: Props) {
  const { t } = useTranslation();

  return <Plate sheet={sheetOf(mode)} spokenDescription={t(`plates.spoken.${mode}`)} caption={t(`plates.comparisonCaption.${mode}`)} />;
}
