// FlatList measures and redraws at every step of a scroll, on the thread that a browser also paints on. Here rows are
// added ahead of the reader, in the time between frames, and nothing runs while they scroll by.
import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { ANNOUNCEMENTS_PER_PAGE } from '@/domain/announcements/announcements';
import type { RowsProps } from './Rows.types';

const FIRST_ROWS = 10;
const ROWS_AT_A_TIME = ANNOUNCEMENTS_PER_PAGE;
const AHEAD = '0px 0px 200% 0px';

const Row = memo(function Row({ item, render }: { item: unknown; render(item: never): ReactElement }): ReactElement {
  return <div style={styles.row}>{render(item as never)}</div>;
});

export function Rows<Item>({ items, keyOf, renderItem, header, footer, onNearEnd }: RowsProps<Item>): ReactElement {
  const [count, setCount] = useState(FIRST_ROWS);
  const [list, end] = [useRef<HTMLDivElement>(null), useRef<HTMLDivElement>(null)];
  // So that a short list that becomes long again, as when a search is cleared, is not drawn all at once.
  if (count > items.length + FIRST_ROWS) setCount(items.length + FIRST_ROWS);
  const shown = items.slice(0, count);
  const isWhole = shown.length === items.length;
  // In step with the longest list's pages, so that a page's arrival draws no row before its turn.
  const next = count - (count % ROWS_AT_A_TIME) + ROWS_AT_A_TIME;
  const showMore = useEffectEvent(() => (isWhole ? onNearEnd() : startTransition(() => setCount(next))));
  // A new observer reports at once, so this goes on for as long as the end stays near.
  useEffect(() => {
    const options = { root: list.current, rootMargin: AHEAD };
    const observer = new IntersectionObserver((seen) => seen.at(-1)?.isIntersecting && showMore(), options);
    if (end.current) observer.observe(end.current);
    return () => observer.disconnect();
  }, [list, end, count, items.length]);
  return (
    <div ref={list} style={styles.list}>
      <div style={part}>{header}</div>
      {shown.map((item) => (
        <Row key={keyOf(item)} item={item} render={renderItem} />
      ))}
      <div ref={end} style={{ ...part, paddingBottom: spacing.gutter - spacing.gap + useSafeAreaInsets().bottom }}>
        {isWhole && footer}
      </div>
    </div>
  );
}

const part = { display: 'flex', flexDirection: 'column', padding: `${spacing.gap / 2}px ${spacing.gutter}px` } as const;

const styles = {
  // With a ground of its own, the list scrolls as one layer, and not as one for each row.
  list: {
    flex: '1 1 0',
    overflow: 'hidden auto',
    paddingTop: spacing.card - spacing.gap / 2,
    background: colors.page,
    isolation: 'isolate',
  },
  row: { ...part, contain: 'content' },
} satisfies Record<string, CSSProperties>;
