import type { ReactNode } from 'react';

import type { ScreenQuery } from '@/store/screen-queries';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';

interface Props<Data> {
  query: ScreenQuery<Data>;
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Shows the loading or error state of a query, or else its data. */
export function QueryContent<Data>({ query, errorTitle, children: renderData }: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyState isError icon="alert-triangle" title={errorTitle} message="Nothing was changed or deleted.">
        <Button label="Retry" onPress={query.refetchData} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <LoadingState /> : renderData(query.data);
}
