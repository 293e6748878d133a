import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { PointPicker } from '@/shared/map/PointPicker';
import type { LocateResult } from '@/shared/queries/location';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { ToggleRow } from '@/shared/ui/rows/ToggleRow';
import { Text } from '@/shared/ui/Text';
import type { Point } from '@stillgrass/contract/point';

type Props = {
  point: Point | null;
  isAtHome: boolean;
  districtName: string | null;
  finding: boolean;
  failure: LocateResult['failure'];
  onToggle(isOn: boolean): void;
  onMove(point: Point): void;
};

export function LocationCard({ point, isAtHome, districtName, finding, failure, onToggle, onMove }: Props) {
  const { t } = useTranslation();
  const { isolate } = useFormat();

  return (
    <Card>
      <ToggleRow
        icon="location-outline"
        label={t('community.form.location.label')}
        help={t('community.form.location.help')}
        value={finding || point !== null}
        onChange={onToggle}
      />
      {finding && <Text muted>{t('community.form.location.finding')}</Text>}
      {point && (
        <>
          {isAtHome && <Notice announce tone="high" icon="home" text={t('community.form.location.atHome')} />}
          {failure && <Text muted>{t(`common.location.${failure}`)}</Text>}
          <Text>{t('community.form.location.move')}</Text>
          <PointPicker point={point} onChange={onMove} />
        </>
      )}
      <Text variant="caption" muted>
        {districtName ? t('community.form.location.district', { district: isolate(districtName) }) : t('community.form.location.area')}
      </Text>
    </Card>
  );
}
