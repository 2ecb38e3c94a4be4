import { useEffect, useEffectEvent, useState } from 'react';
import { mdiLinkPlus, mdiLinkVariant } from '@mdi/js';
import { v4 as uuid } from 'uuid';
import { isArchived } from '@teamcase/domain/cases';
import { can } from '@teamcase/domain/permissions';
import { linkState } from '@teamcase/domain/sharing';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useToast } from '../../components/Toast';
import { useCase } from '../../queries/cases';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { useShareLinks } from '../../queries/shareLinks';
import { createShareLink, revokeShareLink } from '../../services/outbox/kinds/sharing';
import { useGoBack } from '../../utils/useGoBack';
import LinkCard from './LinkCard';
import NewLinkSheet from './NewLinkSheet';
import { useCopyLink } from './useCopyLink';
import { useExpiryClock } from './useExpiryClock';

export default function ShareLinksScreen({ route }) {
  const { caseId } = route.params;
  const { data: caseRecord } = useCase(caseId);
  const query = useShareLinks(caseId);
  const outbox = useOutbox();
  const member = useMember();
  const online = useOnline();
  const toast = useToast();
  const copy = useCopyLink();
  const goBack = useGoBack('CaseDetail', { caseId });
  const now = useExpiryClock(query.data);
  const [creating, setCreating] = useState(false);
  const [revoking, setRevoking] = useState(null);
  // The server cannot give an address again, so those made here are remembered until the screen is left.
  const [urls, setUrls] = useState({});

  const about = { caseId, refCode: caseRecord?.refCode };
  // One slot for the case, so that asking again after a lost reply goes on with the same link.
  const create = (values) => outbox.run(createShareLink, { ...about, id: uuid(), slot: caseId, values });
  const hear = useEffectEvent(({ kind, input }, { status, result }) => {
    if (kind !== createShareLink.name || input.caseId !== caseId || status !== 'done') return;
    setUrls((earlier) => ({ ...earlier, [result.id]: result.url }));
    setCreating(false);
    copy(result.url);
  });
  useEffect(() => outbox.onOutcome((...heard) => hear(...heard)), [outbox]);

  async function revoke() {
    await outbox.run(revokeShareLink, { ...about, id: revoking.id });
    toast('Link revoked');
  }

  const may = (action) => Boolean(caseRecord) && can(member, action, caseRecord);
  const archived = caseRecord && isArchived(caseRecord);
  const title = caseRecord && `${caseRecord.refCode} ${caseRecord.title}`;
  const rows = query.data?.map((link) => ({ ...link, state: linkState(link, now), url: urls[link.id] }));
  const activeFirst = rows?.sort((a, b) => (b.state === 'active') - (a.state === 'active'));
  const whyNoNewLink = archived ? 'An archived case cannot be given new links.' : "Only the case's owner and admins can create and revoke links.";
  return (
    <Screen
      title="Share links"
      subtitle={title}
      archived={archived}
      onBack={goBack}
      footer={may('shareCase') && <SaveButton online={online} label="New link" icon={mdiLinkPlus} onPress={() => setCreating(true)} />}>
      <PagedList
        query={query}
        data={activeFirst}
        header={caseRecord && !may('shareCase') && <Notice tone="muted">{whyNoNewLink}</Notice>}
        renderItem={({ item }) => <LinkCard link={item} title={title} onRevoke={may('manageShareLinks') && (() => setRevoking(item))} />}
        empty={
          <EmptyState
            icon={mdiLinkVariant}
            title="No links yet"
            message="A link lets a client or partner read this case in a browser, without an account, until it expires."
          />
        }
      />
      {creating && <NewLinkSheet caseRecord={caseRecord} onCreate={create} onClose={() => setCreating(false)} />}
      {revoking && (
        <ConfirmDialog
          danger
          title="Revoke this link?"
          message="It stops working at once, for everyone who has it."
          confirmLabel="Revoke link"
          onConfirm={revoke}
          onClose={() => setRevoking(null)}
        />
      )}
    </Screen>
  );
}
