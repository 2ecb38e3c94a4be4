import { Fragment } from 'react';
import { mdiCheckCircle } from '@mdi/js';
import { findingOf, formatAnswer, isAnswered, progressOf } from '@teamcase/domain/checklists';
import { internalReasons } from '@teamcase/domain/clientView';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useFolders } from '../../queries/media';
import { useCaseTasks } from '../../queries/tasks';
import { formatCount } from '../../utils/format';
import FindingBadge from '../Checklists/FindingBadge';
import Thumbnail from '../Media/Thumbnail';
import { useCaseEntries } from '../Media/useCaseEntries';

const PHOTO_SIZE = 96;

/** All that a signature covers, findings first. The items or tasks in `changed` are marked as differing from the case. */
export default function Statement({ caseId, statement: { checklist, tasks }, changed = [] }) {
  const { items, unsent } = useCaseEntries(caseId);
  // A customer reads this, checklist and all, but not the files that are internal for another reason.
  const isInternal = internalReasons({ tasks: useCaseTasks(caseId).data, folders: useFolders(caseId).data });
  const differs = (entry) => changed.includes(entry) && <Badge label="Differs now" tone="warning" />;
  if (!checklist) {
    return (
      <Stack>
        <Heading>{formatCount(tasks.length, 'completed task')}</Heading>
        {tasks.map((task) => (
          <Card key={task.id} style={{ flexDirection: 'row', alignItems: 'center' }}>
            <Icon path={mdiCheckCircle} tone="primary" />
            <Text variant="large" style={{ flex: 1 }}>
              {task.title}
            </Text>
            {differs(task)}
          </Card>
        ))}
      </Stack>
    );
  }

  const files = new Map([...items, ...unsent].map((file) => [file.id, file]));
  const { answered, total, findings } = progressOf(checklist.items);
  const groups = {
    Findings: checklist.items.filter(findingOf),
    Answers: checklist.items.filter((item) => isAnswered(item) && !findingOf(item)),
    'Not answered': checklist.items.filter((item) => !isAnswered(item)),
  };
  return (
    <Stack>
      <Stack gap={2}>
        <Heading>{checklist.name}</Heading>
        <Text tone="muted">{`${answered} of ${total} answered · ${findings > 0 ? formatCount(findings, 'finding') : 'no findings'}`}</Text>
      </Stack>
      {Object.entries(groups).map(([title, group]) => (
        <Fragment key={title}>
          {group.length > 0 && (
            <Text role="heading" aria-level={3} bold tone="muted" style={{ paddingTop: 6 }}>
              {title}
            </Text>
          )}
          {group.map((item) => (
            <Item key={item.id} item={item} files={files} isInternal={isInternal} mark={differs(item) || <FindingBadge item={item} />} />
          ))}
        </Fragment>
      ))}
    </Stack>
  );
}

const Heading = (props) => <Text role="heading" aria-level={2} variant="heading" {...props} />;

function Item({ item, files, isInternal, mark }) {
  const held = item.photos.filter(({ id }) => files.has(id));
  const shown = held.filter(({ id }) => !isInternal(files.get(id)));
  const [absent, withheld] = [item.photos.length - held.length, held.length - shown.length];
  return (
    <Card style={{ gap: 6, paddingVertical: 10 }}>
      <Inline>
        <Stack grow gap={0}>
          <Text>{item.label}</Text>
          {isAnswered(item) && (
            <Text variant="large" bold tone={findingOf(item) ? 'danger' : 'text'}>
              {formatAnswer(item)}
            </Text>
          )}
        </Stack>
        {mark}
      </Inline>
      {!!item.remark && <Text tone="muted">{item.remark}</Text>}
      {shown.length > 0 && (
        <Inline wrap role="img" aria-label={formatCount(shown.length, 'photo')} style={{ alignItems: 'flex-start' }}>
          {shown.map(({ id, caption, markup }) => (
            <Stack key={id} gap={2} style={{ width: PHOTO_SIZE }}>
              <Thumbnail item={{ ...files.get(id), markup }} size={PHOTO_SIZE} />
              {!!caption && <Text variant="caption">{caption}</Text>}
            </Stack>
          ))}
        </Inline>
      )}
      {withheld > 0 && <Text tone="muted">{`${formatCount(withheld, 'internal file')} not shown.`}</Text>}
      {absent > 0 && <Text tone="warning">{`${formatCount(absent, 'photo')} not in the case: still on a device, or deleted.`}</Text>}
    </Card>
  );
}
