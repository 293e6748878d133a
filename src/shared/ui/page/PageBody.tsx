import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

export type PageBodyProps = {
  /** False for a map or a virtualised list, which then fills the page with no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): void;
  refreshing?: boolean;
  children: ReactNode;
};

/** The padding and card gap of a page, for a list that does its own scrolling. */
export const pageContent = { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm } as const;

export function PageBody({ scroll = true, scrollRef, onRefresh, refreshing = false, children }: PageBodyProps) {
  const { colors } = useTheme();
  if (!scroll) return <View style={{ flex: 1 }}>{children}</View>;

  return (
    <ScrollView
      ref={scrollRef}
      // A page of plain text has nothing else that a keyboard could focus to scroll it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageContent}
      refreshControl={
        onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} colors={[colors.accent]} tintColor={colors.accent} />
      }
    >
      {children}
    </ScrollView>
  );
}
