import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import LeaveDialog from '../../components/LeaveDialog';

/** Asks before a screen with a changed form closes. */
export default function LeaveGuard({ form }) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(null);
  // What has set out is settled without its form.
  usePreventRemove(form.dirty && !form.saving && !form.unconfirmed, ({ data }) => setWayOut(data.action));
  if (!wayOut) return null;

  const stay = () => setWayOut(null);
  // React Navigation lets an action through the second time.
  const leave = () => {
    stay();
    navigation.dispatch(wayOut);
  };
  const save = () => {
    stay();
    form.submit();
  };
  const discard = () => {
    form.discard();
    leave();
  };
  return <LeaveDialog online={form.online} onSave={save} onKeepDraft={leave} onDiscard={discard} onCancel={stay} />;
}
