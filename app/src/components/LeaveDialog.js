import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

/** Offline there is no saving, so the way out that loses nothing is to keep the draft. */
export default function LeaveDialog({ online, onSave, onKeepDraft, onDiscard, onCancel }) {
  const footer = (
    <>
      {online ? <Button label="Save" onPress={onSave} /> : <Button label="Keep as a draft" onPress={onKeepDraft} />}
      <Button label="Discard" kind="dangerText" onPress={onDiscard} />
      <Button label="Cancel" kind="text" onPress={onCancel} />
    </>
  );
  return (
    <Sheet title="Save your changes?" onClose={onCancel} footer={footer}>
      <Text variant="large">
        {online ? 'You have changes that are not saved yet.' : 'Saving needs a connection. A draft stays on this device until you are back online.'}
      </Text>
    </Sheet>
  );
}
