import { useTranslation } from 'react-i18next';

import type { Outlook } from '@/shared/domain/risk/outlook';
import { levelOf } from '@/shared/domain/risk/result';
import { useRiskWords } from '@/shared/i18n/useRiskWords';
import { Notice } from '@/shared/ui/Notice';

type Props = { outlook: Outlook };

/** What keeps a low score from reassuring too much: a worse hour that day, or ticks that the formula underrates. */
export function ScoreNotes({ outlook: { peak, caveat, timeZone } }: Props) {
  const { t } = useTranslation();
  const words = useRiskWords();
  return (
    <>
      {peak && <Notice tone={levelOf(peak.score)} icon="arrow-up-circle" text={words.peak(peak, timeZone)} />}
      {caveat && <Notice tone="moderate" icon={caveat === 'heat' ? 'sunny' : 'snow'} text={t(`risk.caveat.${caveat}`)} />}
    </>
  );
}
