import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { Card } from '@/shared/ui/Card';
import { LinkRow } from '@/shared/ui/rows/LinkRow';
import { RowText } from '@/shared/ui/rows/RowText';
import { Row } from '@/shared/ui/Stack';

const CREDITS = [
  { part: 'map', terms: 'Open Database License', url: 'https://www.openstreetmap.org/copyright' },
  { part: 'fonts', terms: 'Space Grotesk, Noto Sans: SIL Open Font License', url: 'https://openfontlicense.org' },
  {
    part: 'software',
    terms: 'React Native, Expo, Paper, Ionicons: MIT. Leaflet, SunCalc: BSD. D3: ISC',
    url: 'https://opensource.org/licenses',
  },
] as const;

type Props = { weatherCredit?: string; onOpen(url: string): void };

export function CreditsCard({ weatherCredit, onOpen }: Props) {
  const { t } = useTranslation();
  const { isolate } = useFormat();

  return (
    <Card title={t('settings.about.credits.title')}>
      {weatherCredit !== undefined && (
        <Row>
          <RowText label={t('settings.about.credits.weather')} help={isolate(weatherCredit)} />
        </Row>
      )}
      {CREDITS.map(({ part, terms, url }) => (
        <LinkRow key={part} external label={t(`settings.about.credits.${part}`)} help={isolate(terms)} onPress={() => onOpen(url)} />
      ))}
    </Card>
  );
}
