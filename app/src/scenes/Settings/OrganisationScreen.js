import { REMINDER_TIME } from '@teamcase/domain/notifications';
import { can } from '@teamcase/domain/permissions';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { useMember } from '../../queries/session';
import { useTimeZones } from '../../queries/team';
import { updateOrganisation } from '../../services/outbox/kinds/team';
import { useGoBack } from '../../utils/useGoBack';
import FormScreen from '../Forms/FormScreen';
import { useForm } from '../Forms/useForm';
import DeleteOrganisation from './DeleteOrganisation';
import DownloadOrganisation from './DownloadOrganisation';
import { formatTimeZone } from './formatTimeZone';
import LogoSetting from './LogoSetting';

export default function OrganisationScreen() {
  const me = useMember();
  const goBack = useGoBack();
  const { data: allZones = [] } = useTimeZones();
  const readOnly = !can(me, 'manageOrganisation');
  const form = useForm({
    write: updateOrganisation,
    defaults: { name: '', timeZone: '' },
    record: me.organisation,
    readOnly,
    onSaved: goBack,
  });
  const ownZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const zones = [...new Set([form.values.timeZone, ownZone, ...allZones])].map((zone) => ({
    value: zone,
    label: formatTimeZone(zone),
    description: zone === ownZone ? 'This device' : undefined,
  }));

  return (
    <FormScreen form={form} title="Organisation" onBack={goBack}>
      {readOnly && <Notice>Only the owner can change these.</Notice>}
      <TextField label="Organisation name" autoCapitalize="words" limit={60} disabled={readOnly} {...form.field('name')} />
      <SelectField
        label="Time zone"
        hint={`Reminders go out at ${REMINDER_TIME} in this time zone, the day before a task is due.`}
        options={zones}
        disabled={readOnly}
        {...form.field('timeZone')}
      />
      <LogoSetting readOnly={readOnly} />
      {!readOnly && <DownloadOrganisation />}
      {!readOnly && <DeleteOrganisation />}
    </FormScreen>
  );
}
