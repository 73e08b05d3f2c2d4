import { Fragment } from 'react';
import { useRecord } from '../../hooks/common';
import { Screen } from './Screen';

/** A screen about one record of a collection. With a `newTitle`, it also opens to make one. */
export function RecordScreen({ collection, newTitle, children }) {
  const live = useRecord(collection, { canBeNew: Boolean(newTitle) });
  const isNew = live.data && !live.data.id;
  return (
    <Screen live={live} title={isNew ? newTitle : undefined}>
      {(record) => <Fragment key={record.id}>{children(record)}</Fragment>}
    </Screen>
  );
}
