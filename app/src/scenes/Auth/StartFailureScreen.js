import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Welcome from './Welcome';

export default function StartFailureScreen({ error, onRetry }) {
  return (
    <Welcome
      title="Storage is not available"
      message="Team Case cannot read what it keeps on this device. Unlock it or free some space, then try again.">
      <Notice tone="danger">{error.message}</Notice>
      <Button label="Try again" onPress={onRetry} />
    </Welcome>
  );
}
