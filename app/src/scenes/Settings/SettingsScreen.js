import { useCallback, useState } from 'react';
import {
  mdiCellphoneArrowDown,
  mdiClipboardListOutline,
  mdiDomain,
  mdiEmailOutline,
  mdiPlus,
  mdiSwapHorizontal,
  mdiTableArrowUp,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { ROLE_LABELS } from '@teamcase/domain/members';
import { can } from '@teamcase/domain/permissions';
import Avatar from '../../components/Avatar';
import Menu from '../../components/Menu';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import { useUnreadElsewhere } from '../../queries/inbox';
import { useMember, useSession } from '../../queries/session';
import { reloadSessionQuietly, switchMembership } from '../../services/session/session';
import { formatCount } from '../../utils/format';
import { formatUnread } from '../Inbox/formatUnread';
import { formatTimeZone } from './formatTimeZone';
import NotificationSettings from './NotificationSettings';
import SignOut from './SignOut';

export default function SettingsScreen({ navigation }) {
  const me = useMember();
  const { memberships, invites } = useSession();
  // Invites come from other organisations, which the live connection does not cover.
  useFocusEffect(useCallback(() => void reloadSessionQuietly(), []));
  const opens = (screen) => () => navigation.navigate(screen);

  return (
    <Screen title="Settings">
      <ScrollBody gap={24}>
        <Section title="Profile">
          <Row left={<Avatar name={me.displayName} size={48} />} title={me.displayName} subtitle={me.email} onPress={opens('Profile')} />
        </Section>
        <NotificationSettings />
        <Section title="Offline">
          <Row icon={mdiCellphoneArrowDown} title="On this device" subtitle="The cases that open without a connection" onPress={opens('OnDevice')} />
        </Section>
        <Section title="Organisation">
          <Row
            icon={mdiDomain}
            title={me.organisation.name}
            subtitle={`${ROLE_LABELS[me.role]} · ${formatTimeZone(me.organisation.timeZone)}`}
            onPress={can(me, 'manageOrganisation') ? opens('Organisation') : undefined}
          />
          {can(me, 'manageTemplates') && (
            <Row icon={mdiClipboardListOutline} title="Templates" subtitle="Tasks and checklists for new cases" onPress={opens('Templates')} />
          )}
          {can(me, 'importCases') && <Row icon={mdiTableArrowUp} title="Import cases" subtitle="From a spreadsheet" onPress={opens('Imports')} />}
          <Row icon={mdiTrashCanOutline} title="Trash" subtitle="Restore what was deleted" onPress={opens('Trash')} />
          {memberships.length > 1 && <OrganisationSwitcher memberships={memberships} currentId={me.id} />}
          <Row
            icon={mdiEmailOutline}
            title="Pending invites"
            subtitle={invites.length > 0 ? `${formatCount(invites.length, 'invite')} waiting for you` : 'None for you'}
            onPress={opens('PendingInvites')}
          />
          <Row icon={mdiPlus} title="Create organisation" onPress={opens('CreateOrganisation')} />
        </Section>
        <SignOut />
      </ScrollBody>
    </Screen>
  );
}

function OrganisationSwitcher({ memberships, currentId }) {
  const [open, setOpen] = useState(false);
  const unread = useUnreadElsewhere({ subscribed: useIsFocused() });
  const inAll = Object.values(unread).reduce((sum, count) => sum + count, 0);
  const withUnread = (text, count) => (count > 0 ? `${text} · ${formatUnread(count)} unread` : text);
  const items = memberships.map(({ id, role, organisation }) => ({
    value: id,
    label: organisation.name,
    description: withUnread(ROLE_LABELS[role], unread[id]),
    selected: id === currentId,
    onPress: () => switchMembership(id),
  }));
  return (
    <>
      <Row
        icon={mdiSwapHorizontal}
        title="Switch organisation"
        subtitle={withUnread(`You are in ${memberships.length}`, inAll)}
        onPress={() => setOpen(true)}
      />
      <Menu visible={open} title="Switch organisation" items={items} onClose={() => setOpen(false)} />
    </>
  );
}
