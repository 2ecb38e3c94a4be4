import { useState } from 'react';
import { mdiBellOffOutline } from '@mdi/js';
import { NOTIFICATION_PREF_LABELS, NOTIFICATION_PREFS, REMINDER_TIME } from '@teamcase/domain/notifications';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import SwitchField from '../../components/SwitchField';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { useNotificationPermission, useNotificationPrefs } from '../../queries/notifications';
import { useMember } from '../../queries/session';
import { askForNotifications } from '../../services/notifications/notifications';
import { useOutbox } from '../../queries/outbox';
import { changeNotificationPrefs } from '../../services/outbox/kinds/team';
import { formatTimeZone } from './formatTimeZone';

export default function NotificationSettings() {
  const { organisation } = useMember();
  const online = useOnline();
  const permission = useNotificationPermission();
  const prefs = useNotificationPrefs();
  const outbox = useOutbox();
  const [error, setError] = useState(null);
  const change = (values) => outbox.run(changeNotificationPrefs, { values }).then(() => setError(null), setError);
  const hints = {
    assignedToMe: 'When someone gives me a task',
    dueTomorrow: `At ${REMINDER_TIME} (${formatTimeZone(organisation.timeZone)}) the day before`,
    caseStatusChange: 'In the cases that are mine',
  };

  return (
    <Section title="Notifications">
      {permission && permission !== 'granted' && (
        <Notice icon={mdiBellOffOutline} action={permission === 'denied' && { label: 'Allow', onPress: askForNotifications }}>
          {permission === 'denied'
            ? 'Notifications show only inside the app until you allow them.'
            : 'In this browser, notifications show only inside the app.'}
        </Notice>
      )}
      <QueryState query={prefs}>
        <Card>
          {NOTIFICATION_PREFS.map((name) => (
            <SwitchField
              key={name}
              label={NOTIFICATION_PREF_LABELS[name]}
              hint={hints[name]}
              value={prefs.data?.[name]}
              disabled={!online}
              onChange={(isOn) => change({ [name]: isOn })}
            />
          ))}
        </Card>
        {!online && <Text tone="muted">Changing these needs a connection.</Text>}
        {error && <Notice tone="danger">{error.message}</Notice>}
      </QueryState>
    </Section>
  );
}
