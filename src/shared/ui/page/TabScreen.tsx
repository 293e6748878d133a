import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { PageBody, type PageBodyProps } from './PageBody';

type TitleProps = { title: string; subtitle?: string };

/** The frame of a tab. A tab that scrolls by itself leaves `title` out and puts a `PageTitle` in its list. */
export function TabScreen({ title, subtitle, children, ...body }: PageBodyProps & Partial<TitleProps>) {
  return (
    <PageBody {...body}>
      {title !== undefined && <PageTitle title={title} subtitle={subtitle} />}
      {children}
    </PageBody>
  );
}

export function PageTitle({ title, subtitle }: TitleProps) {
  return (
    <Stack gap="none">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle !== undefined && <Text muted>{subtitle}</Text>}
    </Stack>
  );
}
