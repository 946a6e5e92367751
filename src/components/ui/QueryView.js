import { EmptyView } from './EmptyView.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

/** The state of a `query` that has no data yet: forbidden, offline, failed, or `skeleton` while it loads. */
export function QueryFallback({ query, skeleton, forbiddenMessage, isCompact }) {
  const isOffline = useIsOffline();
  const { error, refetch } = query;

  if (error?.code === 'forbidden') {
    return (
      <EmptyView
        icon="lock-closed-outline"
        tone="warning"
        title="No access"
        message={forbiddenMessage ?? getErrorMessage(error)}
        isCompact={isCompact}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="neutral"
        title="This needs a connection"
        message="It will load by itself when you are back online."
        isCompact={isCompact}
      />
    );
  }
  if (error) {
    return (
      <EmptyView
        icon="alert-circle-outline"
        tone="danger"
        title="This did not load"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', variant: 'neutral', onPress: refetch }}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}

/** Renders `children(data)` once `query` has data, `missing` if that is null, and QueryFallback until then. */
export function QueryView({ query, missing, children, ...fallbackProps }) {
  if (query.data === undefined) {
    return <QueryFallback query={query} {...fallbackProps} />;
  }
  return query.data === null ? missing : children(query.data);
}
