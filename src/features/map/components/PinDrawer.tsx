import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Pin } from '@/shared/domain/pin';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { useAction } from '@/shared/ui/useAction';
import type { Mode } from '@stillgrass/contract/mode';

import { byUrgency, isDue, type PinEntry } from '../pinEntries';
import { DrawerHandle } from './DrawerHandle';
import { NoPins } from './NoPins';
import { PinRow } from './PinRow';

type Props = {
  mode: Mode;
  entries: PinEntry[];
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onCheck(...pins: Pin[]): Promise<void>;
  /** Goes under the list, and stays when the list is closed. */
  children: ReactNode;
};

const panel = { maxHeight: '64%', borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg, overflow: 'hidden' } as const;

export function PinDrawer({ mode, entries, isOpen, onOpenChange, onCheck, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listed = useMemo(() => (isOpen ? [...entries].sort(byUrgency) : []), [entries, isOpen]);
  const due = entries.filter(isDue);
  const checkDue = useAction(() => onCheck(...due.map(({ pin }) => pin)));

  return (
    <View style={[panel, { backgroundColor: colors.card, boxShadow: `0 -4px 12px ${colors.shadow}` }]}>
      {entries.length > 0 && (
        <DrawerHandle mode={mode} pins={entries.length} due={due.length} isOpen={isOpen} onOpenChange={onOpenChange} />
      )}
      <FlatList
        data={listed}
        keyExtractor={({ pin }) => pin.id}
        renderItem={({ item }) => <PinRow entry={item} onCheck={onCheck} />}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: space.lg }}
        ListHeaderComponent={
          <>
            {entries.length === 0 && <NoPins mode={mode} />}
            {due.length > 0 && (
              <Button
                icon="checkmark"
                label={t('map.drawer.emptyAll')}
                busy={checkDue.busy}
                onPress={checkDue.run}
                style={{ marginBottom: space.sm }}
              />
            )}
          </>
        }
        ListFooterComponent={<View style={{ paddingTop: isOpen ? space.sm : 0, paddingBottom: space.md }}>{children}</View>}
      />
    </View>
  );
}
