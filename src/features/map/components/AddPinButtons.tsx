import { useTranslation } from 'react-i18next';

import { space } from '@/shared/theme/tokens';
import { useLargeText } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Stack';

type Props = { isLocating: boolean; onHere(): void; onCentre(): void };

export function AddPinButtons({ isLocating, onHere, onCentre }: Props) {
  const { t } = useTranslation();
  // Long labels wrap side by side, which takes less of the map than a second row.
  const half = { flexGrow: 1, flexBasis: useLargeText() ? '100%' : '40%', paddingHorizontal: space.xs, paddingVertical: space.xs } as const;

  return (
    <Row wrap align="stretch">
      <Button variant="secondary" label={t('map.pinHere')} busy={isLocating} onPress={onHere} style={half} />
      <Button variant="secondary" label={t('map.pinCentre')} onPress={onCentre} style={half} />
    </Row>
  );
}
