import Button from '../../components/Button';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { formatCount } from '../../utils/format';

export default function BulkResult({ changedCount, refused, onClose }) {
  return (
    <Sheet
      title={`${formatCount(refused.length, 'task was', 'tasks were')} not changed`}
      gap={10}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}>
      {changedCount > 0 && (
        <Text variant="large">{changedCount === 1 ? 'The other task was changed.' : `The other ${changedCount} were changed.`}</Text>
      )}
      {refused.map(({ id, title, message }) => (
        <Row key={id} title={title} subtitle={message} />
      ))}
    </Sheet>
  );
}
