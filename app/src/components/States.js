import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiFileSearchOutline } from '@mdi/js';
import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { mayRetry } from '../utils/mayRetry';
import { color } from '../utils/theme';
import Button from './Button';
import Spinner from './Spinner';
import Text from './Text';

export function EmptyState({ icon, title, message, action }) {
  return (
    <Centre>
      {icon && (
        <Disc>
          <Icon path={icon} size={36} tone="primary" />
        </Disc>
      )}
      <Text variant="large" bold center>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" center>
          {message}
        </Text>
      )}
      {action && <Button kind="secondary" compact style={{ marginTop: 8 }} {...action} />}
    </Centre>
  );
}

export function LoadingState({ label }) {
  return (
    <Centre>
      <Spinner size="large" label={label} />
    </Centre>
  );
}

export function ErrorState({ error, onRetry }) {
  if (error?.status === 404)
    return <EmptyState icon={mdiFileSearchOutline} title="Not found" message="It may have been deleted, or belong to another organisation." />;
  const action = onRetry && (!error || mayRetry(error)) && { label: 'Try again', onPress: () => onRetry() };
  if (!error || error.code === 'unreachable') {
    return (
      <EmptyState icon={mdiCloudOffOutline} title="Not saved on this device" message="It will load when you have a connection." action={action} />
    );
  }
  return <EmptyState icon={mdiAlertCircleOutline} title="This could not be loaded" message={error.message} action={action} />;
}

/** What to show for a react-query result: its loading or failed state until it has data, then the children. */
export function QueryState({ query, children = null }) {
  if (query.data !== undefined) return children;
  if (query.isError || query.isPaused) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

const Centre = styled.View`
  align-self: center;
  align-items: center;
  gap: 8px;
  max-width: 380px;
  padding: 48px 16px;
`;

const Disc = styled.View`
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 38px;
  background-color: ${color('primarySoft')};
`;
