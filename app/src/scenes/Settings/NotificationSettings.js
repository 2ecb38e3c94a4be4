import { useState } from 'react';
import { mdiBellOffOutline } from '@mdi/js';
import { MAIL_AFTER_MINUTES, NOTIFICATION_PREF_LABELS, NOTIFICATION_PREFS, REMINDER_TIME } from '@teamcase/domain/notifications';
import Button from '../../components/Button';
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

// The first ones are the most asked for. The rest would push everything else in Settings off the screen.
const SHOWN_AT_FIRST = 3;

export default function NotificationSettings() {
  const { organisation } = useMember();
  const online = useOnline();
  const permission = useNotificationPermission();
  const prefs = useNotificationPrefs();
  const outbox = useOutbox();
  const [error, setError] = useState(null);
  const [showingAll, setShowingAll] = useState(false);
  const change = (values) => outbox.run(changeNotificationPrefs, { values }).then(() => setError(null), setError);
  const hints = {
    assignedToMe: 'When someone gives me a task',
    dueTomorrow: `At ${REMINDER_TIME} (${formatTimeZone(organisation.timeZone)}) the day before`,
    caseStatusChange: 'In the cases that are mine',
    caseGivenToMe: 'When someone makes me its owner',
    mentions: 'When a note has an @ and my name',
    notes: 'On a case that I own, or a task that I hold',
    findings: 'In a case that I own',
    taskCompleted: 'One that I created for someone else',
    mail: `Work and mentions, once unread for ${MAIL_AFTER_MINUTES} minutes`,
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
          {NOTIFICATION_PREFS.slice(0, showingAll ? undefined : SHOWN_AT_FIRST).map((name) => (
            <SwitchField
              key={name}
              label={NOTIFICATION_PREF_LABELS[name]}
              hint={hints[name]}
              value={prefs.data?.[name]}
              disabled={!online}
              onChange={(isOn) => change({ [name]: isOn })}
            />
          ))}
          {!showingAll && <Button kind="text" compact label="More notifications, and e-mail" onPress={() => setShowingAll(true)} />}
        </Card>
        {!online && <Text tone="muted">Changing these needs a connection.</Text>}
        {error && <Notice tone="danger">{error.message}</Notice>}
      </QueryState>
    </Section>
  );
}
