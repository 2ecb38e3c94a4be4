import { mdiHistory } from '@mdi/js';
import Notice from '../../components/Notice';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import FormFeedback from './FormFeedback';
import LeaveGuard from './LeaveGuard';

/** A whole editor around the fields of a `useForm`. The other props go to Screen. */
export default function FormScreen({ form, labels, describe, saveLabel, readOnly, children, ...screen }) {
  const footer = !readOnly && (
    <>
      <FormFeedback form={form} labels={labels} describe={describe} />
      <SaveButton label={saveLabel} online={form.online} loading={form.saving} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      <ScrollBody>
        {form.restored && (
          <Notice icon={mdiHistory} action={{ label: 'Discard draft', onPress: form.discard }}>
            Your unsaved draft is back.
          </Notice>
        )}
        {children}
      </ScrollBody>
      {!readOnly && <LeaveGuard form={form} />}
    </Screen>
  );
}
