import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/** Stands in for rows that have not loaded: a skeleton, or the `error` with Retry. */
export const LoadingState = ({ rowCount, errorTitle, error, onRetry }) =>
  error ? (
    <ErrorState title={errorTitle} error={error} onRetry={onRetry} />
  ) : (
    <SkeletonList rowCount={rowCount} />
  );
