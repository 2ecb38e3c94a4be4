import { authorise } from '@teamcase/domain/permissions';
import { LOGO_LIMITS, reportErrors } from '@teamcase/domain/reports';
import { currentScope } from '../../db/scope.js';
import { OverLimit } from '../../gateways/renderer/limits.js';
import { Logo } from '../../models/logo.js';
import { announce } from '../common/changes.js';
import { renderers } from '../media/files.js';
import { lockTeamAs } from '../team/members.js';

const present = ({ id, png, width, height }) => ({ id, url: `data:image/png;base64,${png}`, width, height });

/** `{ id, url, width, height }`, whose address holds the picture itself, or null. */
export async function readLogo() {
  const logo = await Logo.find(currentScope().orgId);
  return logo ? present(logo) : null;
}

export async function removeLogo(caller) {
  authorise(await lockTeamAs(caller), 'manageOrganisation');
  announce({ type: 'organisation', id: caller.orgId });
  Logo.remove(caller.orgId);
}

export async function setLogo(asMember, { image }) {
  await asMember((member) => authorise(member, 'manageOrganisation'));
  const bytes = Buffer.from(image, 'base64');
  if (bytes.length > LOGO_LIMITS.bytes) throw reportErrors.logoTooLarge();
  const picture = await renderers.quick.run('logo', {}, [bytes]).catch((error) => (error instanceof OverLimit ? null : Promise.reject(error)));
  if (!picture) throw reportErrors.logoUnreadable();
  return asMember(async (member) => {
    await removeLogo(member);
    return present(Logo.insert({ id: member.orgId, ...picture }));
  });
}
