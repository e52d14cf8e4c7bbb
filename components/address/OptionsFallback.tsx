import { QueryFallback, type QueryState } from '../QueryView';
import { Skeleton, SkeletonGroup } from '../Skeleton';

const ROW_WIDTHS = ['45%', '60%', '38%', '52%', '66%', '42%'] as const;

/** A picker's loading, offline or error state. */
export function OptionsFallback({ query }: { query: QueryState<unknown> }) {
  const skeleton = (
    <SkeletonGroup>
      {ROW_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={28} />
      ))}
    </SkeletonGroup>
  );
  return <QueryFallback query={query} skeleton={skeleton} />;
}
