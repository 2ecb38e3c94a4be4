import Button from '../../components/Button';
import SaveButton from '../../components/SaveButton';
import Sheet from '../../components/Sheet';
import FormFeedback from '../Forms/FormFeedback';

/** A small form in a sheet. Closing it keeps what was typed as a draft; Discard drops it. */
export default function SheetForm({ form, title, saveLabel, onClose, children }) {
  const discard = () => {
    form.discard();
    onClose();
  };
  const footer = (
    <>
      <FormFeedback form={form} />
      <SaveButton label={saveLabel} online={form.online} loading={form.saving} onPress={form.submit} />
      <Button label={form.dirty ? 'Discard' : 'Cancel'} kind="text" disabled={form.saving} onPress={discard} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
