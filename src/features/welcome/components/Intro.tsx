import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/Card';
import { LanguageRow } from '@/shared/ui/choices/LanguageRow';
import { Masthead } from '@/shared/ui/Masthead';
import { RowText } from '@/shared/ui/rows/RowText';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const PROMISES = [
  { key: 'estimate', icon: 'speedometer-outline' },
  { key: 'act', icon: 'water-outline' },
  { key: 'learn', icon: 'medkit-outline' },
] as const;

export function Intro() {
  const { t } = useTranslation();

  return (
    <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
      <Masthead />
      <Card>
        <LanguageRow />
      </Card>
      <Card>
        {PROMISES.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <RowText icon={icon} label={t(`welcome.intro.${key}`)} />
          </Row>
        ))}
      </Card>
      <Text variant="caption" muted center>
        {t('welcome.intro.free')}
      </Text>
    </Stack>
  );
}
