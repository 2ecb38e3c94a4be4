import { useState } from 'react';
import { mdiAccountPlusOutline } from '@mdi/js';
import { ROLES } from '@teamcase/domain/members';
import { actionToManage, can } from '@teamcase/domain/permissions';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useMembers } from '../../queries/members';
import { useMember } from '../../queries/session';
import { useInvites, useTeamActions } from '../../queries/team';
import { formatCount } from '../../utils/format';
import InviteMenu from './InviteMenu';
import InviteRow from './InviteRow';
import MemberMenu from './MemberMenu';
import PersonRow from './PersonRow';

const byRoleAndName = (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName);

export default function TeamScreen({ navigation }) {
  const me = useMember();
  const membersQuery = useMembers();
  const invitesQuery = useInvites();
  const { refresh } = useTeamActions();
  // A menu keeps its subject after it has closed, for the dialog that follows.
  const [menu, setMenu] = useState({});
  const closeMenu = () => setMenu((last) => ({ ...last, visible: false }));

  const members = membersQuery.data?.filter(({ active }) => active).sort(byRoleAndName) ?? [];
  const canInvite = can(me, 'manageUsers');
  const openerOf = (subject, isOffered) => (isOffered ? () => setMenu({ ...subject, visible: true }) : undefined);

  const renderMember = ({ item: member }) => (
    <PersonRow
      title={member.id === me.id ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.email}
      name={member.displayName}
      memberRole={member.role}
      onPress={openerOf({ member }, member.id === me.id || can(me, actionToManage(member.role)))}
    />
  );

  const invites = (
    <Section title="Pending invites">
      <QueryState query={invitesQuery}>
        {invitesQuery.data?.length === 0 && <Text tone="muted">{canInvite ? 'None. Use Invite to add someone to the team.' : 'None.'}</Text>}
        {invitesQuery.data?.map((invite) => (
          <InviteRow key={invite.id} invite={invite} onPress={openerOf({ invite }, can(me, actionToManage(invite.role)))} />
        ))}
      </QueryState>
    </Section>
  );

  const actions = canInvite && (
    <Button kind="band" compact icon={mdiAccountPlusOutline} label="Invite" onPress={() => navigation.navigate('Invite')} />
  );

  return (
    <Screen title="Team" subtitle={me.organisation.name} actions={actions}>
      <QueryState query={membersQuery}>
        <List
          data={members}
          renderItem={renderMember}
          onRefresh={refresh}
          header={<Section title={formatCount(members.length, 'member')} />}
          footer={<Stack style={{ marginTop: 14 }}>{invites}</Stack>}
        />
      </QueryState>
      {menu.member && <MemberMenu key={menu.member.id} member={menu.member} visible={menu.visible} onClose={closeMenu} />}
      {menu.invite && <InviteMenu key={menu.invite.id} invite={menu.invite} visible={menu.visible} onClose={closeMenu} />}
    </Screen>
  );
}
