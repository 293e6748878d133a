import { useTranslation } from 'react-i18next';

import { space } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Stack';

type Props = { isLocating: boolean; onHere(): void; onCentre(): void };

const half = { flexGrow: 1, paddingHorizontal: space.xs };

export function AddPinButtons({ isLocating, onHere, onCentre }: Props) {
  const { t } = useTranslation();

  return (
    <Row wrap align="stretch">
      <Button variant="secondary" label={t('map.pinHere')} busy={isLocating} onPress={onHere} style={half} />
      <Button variant="secondary" label={t('map.pinCentre')} onPress={onCentre} style={half} />
    </Row>
  );
}
