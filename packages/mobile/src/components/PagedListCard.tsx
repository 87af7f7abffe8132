import { type ReactElement, type ReactNode, useState } from 'react';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

const PAGE_SIZE = 25;

interface PagedListCardProps<Item> {
  items: Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactElement;
}

/** Mounts a long list one page at a time, for a sheet that already scrolls. */
export function PagedListCard<Item>({
  items,
  initialCount,
  renderItem,
}: PagedListCardProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <ListCard>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <ListRow
          title="Show more"
          titleColor="accent"
          trailing={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
