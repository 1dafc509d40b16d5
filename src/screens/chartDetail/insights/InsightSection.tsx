import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { ListSkeleton } from '../../../components/common/Skeleton';
import { LoadErrorState } from '../../../components/connections/LoadErrorState';
import { describeError } from '../../../networking/describeError';

interface InsightSectionProps<Data> {
  title: string;
  /** What is loaded, such as "sessions". */
  subject: string;
  query: UseQueryResult<Data>;
  /** Replaces the standard error, for one that has its own remedy. */
  errorNotice?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A titled insight with its loading and error states. After a failed refresh the old data stays, marked. */
export function InsightSection<Data>({
  title,
  subject,
  query,
  errorNotice,
  children,
}: InsightSectionProps<Data>) {
  const { data, error, refetch } = query;
  const standardNotice =
    data === undefined ? (
      <Card isPadded={false}>
        <LoadErrorState subject={subject} error={error} onRetry={refetch} />
      </Card>
    ) : (
      <Banner title={`These ${subject} may be out of date`} message={describeError(error)} />
    );
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {query.isPending && <ListSkeleton rowCount={3} label={`Loading ${subject}`} />}
      {query.isError && (errorNotice || standardNotice)}
      {data !== undefined && children(data)}
    </>
  );
}
