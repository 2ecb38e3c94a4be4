import { email, parse, uuid } from '@teamcase/domain/fields';
import { formatSize } from '@teamcase/domain/fileSize';
import { confirmsName } from '@teamcase/domain/members';
import { SetupError } from '../config.js';
import { inAccounts, inOrganisation } from '../db/scope.js';
import { everyOrganisation, membersById, organisationsById, organisationSizes } from '../models/acrossOrganisations.js';
import { changeAddress, findUser } from '../services/accounts/addresses.js';
import { destroyOrganisation } from '../services/accounts/deletion.js';
import { activeMembersOf } from '../services/accounts/signUp.js';

// Strangers choose these names, and control characters could rewrite the operator's terminal.
const printable = (text) => text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, ' ');

function asTable(rows) {
  const widths = rows[0].map((_, column) => rows.reduce((width, row) => Math.max(width, row[column].length), 0));
  return rows
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd()
    )
    .join('\n');
}

async function listOrganisations(_input, { say }) {
  const rows = await inAccounts(async () => {
    const organisations = await everyOrganisation();
    const owners = await membersById(organisations.map(({ ownerId }) => ownerId));
    const sizes = await organisationSizes();
    return organisations.map((organisation) => ({ ...organisation, ...sizes.get(organisation.id), owner: owners.get(organisation.ownerId)?.email }));
  });
  if (rows.length === 0) return say('There is no organisation yet.');
  const cellsOf = ({ id, createdAt, members, cases, files, bytes, owner, name }) =>
    [id, createdAt.toISOString().slice(0, 10), members, cases, files, formatSize(bytes), owner, printable(name)].map(String);
  say(asTable([['Id', 'Created', 'Members', 'Cases', 'Files', 'Size', 'Owner', 'Name'], ...rows.sort((a, b) => b.bytes - a.bytes).map(cellsOf)]));
}

async function deleteOrganisation({ id, name = '' }, { say }) {
  const orgId = parse(uuid('The organisation'), id);
  const organisation = (await organisationsById([orgId])).get(orgId);
  if (!organisation) throw new SetupError(`There is no organisation ${orgId}. \`teamcase organisations\` lists them.`);
  const shownName = printable(organisation.name);
  if (!confirmsName(name, organisation.name)) {
    throw new SetupError(`Nothing was deleted. To destroy “${shownName}” with all its cases and files, repeat its name after --name.`);
  }
  await inOrganisation(orgId, () => destroyOrganisation(orgId));
  say(`Deleted “${shownName}”. The server removes its files, which nobody can open any more. Earlier backups still hold it.`);
}

async function moveAccount({ old, new: typed, merge }, { say }) {
  const [from, to] = [old, typed].map((address) => parse(email, address));
  if (from === to) throw new SetupError('The two addresses are the same.');
  await inAccounts(async () => {
    const [user, other] = [await findUser(from), await findUser(to)];
    if (!user) throw new SetupError(`There is no account for ${from}. \`teamcase organisations\` shows each owner's address.`);
    if (other && !merge && (await activeMembersOf(other.id)).length > 0) {
      throw new SetupError(`Nothing was changed: ${to} is in a team already. If both addresses are one person's, add --merge.`);
    }
    await changeAddress(user, to);
  });
  say(`${from} is now ${to}. Their devices are signed out, and they sign in with the new address.`);
}

export default [
  { name: 'organisations', description: 'list the organisations, the largest first', run: listOrganisations },
  {
    name: 'delete-organisation',
    description: "destroy an organisation's key, rows and files",
    inputs: (parser) => parser.argument('<id>', 'from `teamcase organisations`').option('--name <name>', "the organisation's name, to confirm"),
    run: deleteOrganisation,
  },
  {
    name: 'change-address',
    description: 'move an account to another e-mail address',
    inputs: (parser) => parser.argument('<old>').argument('<new>').option('--merge', 'even if the new address is in a team: the accounts become one'),
    run: moveAccount,
  },
];
