import { mdiHistory } from '@mdi/js';
import Notice from '../../components/Notice';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import FormFeedback from './FormFeedback';
import LeaveGuard from './LeaveGuard';
import StrandedChanges from './StrandedChanges';

/** A whole editor around the fields of a `useForm`. `noteOn` is for StrandedChanges, and the other props go to Screen. */
export default function FormScreen({ form, describe, saveLabel, notice, noteOn, children, ...screen }) {
  const { readOnly } = form;
  const footer = !readOnly && (
    <>
      <FormFeedback form={form} describe={describe} />
      <SaveButton label={saveLabel} online={form.online} loading={form.saving} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      <ScrollBody>
        {notice}
        {readOnly && form.dirty && <StrandedChanges form={form} noteOn={noteOn} />}
        {form.restored && !readOnly && (
          <Notice icon={mdiHistory} action={{ label: 'Discard draft', disabled: form.saving, onPress: form.discard }}>
            Your unsaved draft is back.
          </Notice>
        )}
        {children}
      </ScrollBody>
      {!readOnly && <LeaveGuard form={form} />}
    </Screen>
  );
}
