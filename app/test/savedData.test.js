import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { storage } from '../src/platform/storage';
import { deviceStore } from '../src/services/deviceStore';
import { createQueryClient } from '../src/services/queryClient';
import { createRefetcher } from '../src/services/refetcher';
import { openSavedReads, SAVED_LIMITS } from '../src/services/savedReads';

afterEach(async () => {
  jest.useRealTimers();
  await storage.clear();
});

describe('the device store', () => {
  const note = { text: 'Válvula 水泵 🔧' };

  test('seals values, and keeps memberships apart', async () => {
    await deviceStore('ada', 'drafts').set('one', note);
    expect(await deviceStore('ada', 'drafts').entries()).toEqual([['one', note]]);
    expect(await deviceStore('ben', 'drafts').entries()).toEqual([]);
    const sealed = await storage.getItem('member/ada/drafts/one');
    expect(sealed).toMatch(/^v1\./);
    expect(Buffer.from(sealed.slice(3), 'base64').toString()).not.toContain('Válvula');
  });

  test('does not open a value that was cut short or moved to another row', async () => {
    await deviceStore('ada', 'drafts').set('one', note);
    const sealed = await storage.getItem('member/ada/drafts/one');
    await storage.setMany({ 'member/ben/drafts/one': sealed, 'member/ada/drafts/two': sealed.slice(0, -8) });
    expect(await deviceStore('ben', 'drafts').get('one')).toBeNull();
    expect(await deviceStore('ada', 'drafts').entries()).toEqual([['one', note]]);
  });

  test('applies writes and wipes in the order they were asked for', async () => {
    const shelf = deviceStore('ada', 'reads');
    await Promise.all([shelf.set('old', note), shelf.clear(), shelf.set('new', 1), shelf.set('new', 2)]);
    expect(await shelf.entries()).toEqual([['new', 2]]);
  });
});

describe('saved reads', () => {
  async function saveAndRestart(limits, fill, expectedRows) {
    const before = createQueryClient();
    const saving = openSavedReads('ada', before, { ...SAVED_LIMITS, ...limits });
    await fill(before, saving);
    await waitFor(async () => expect(await deviceStore('ada', 'reads').keys()).toHaveLength(expectedRows));
    saving.close();
    const after = createQueryClient();
    await openSavedReads('ada', after).allRestored;
    return after;
  }

  test('past the limit the oldest go first, and my open cases last', async () => {
    const fill = async (client, saving) => {
      saving.keepCases(['mine']);
      for (const caseId of ['mine', 'oldest', 'older', 'newest'])
        await client.fetchQuery({ queryKey: [caseId], queryFn: () => 'x'.repeat(1000), meta: { caseId } });
      await client.fetchQuery({ queryKey: ['search'], queryFn: () => 'typed', meta: { saved: false } });
    };
    const client = await saveAndRestart({ total: 2500 }, fill, 2);
    expect(
      client
        .getQueriesData({})
        .map(([[name]]) => name)
        .sort()
    ).toEqual(['mine', 'newest']);
  });

  test('a long list keeps the first pages that fit in a row', async () => {
    const list = { queryKey: ['list'], queryFn: ({ pageParam }) => String(pageParam).repeat(1000), initialPageParam: 0, pages: 4 };
    const client = await saveAndRestart(
      { row: 2500 },
      (before) => before.fetchInfiniteQuery({ ...list, getNextPageParam: (_, pages) => pages.length }),
      1
    );
    expect(client.getQueryData(['list'])).toEqual({ pages: ['0'.repeat(1000), '1'.repeat(1000)], pageParams: [0, 1] });
  });
});

describe('live changes', () => {
  function watchTasks(client, caseId, read = async () => []) {
    const queryFn = jest.fn(read);
    new QueryObserver(client, { queryKey: ['tasks', caseId], queryFn, meta: { watches: ['task'], caseId } }).subscribe(() => {});
    return queryFn;
  }
  beforeEach(() => jest.useFakeTimers());

  test('a burst refetches once, and only what it concerns', async () => {
    const client = createQueryClient();
    const [changed, other] = [watchTasks(client, 'a'), watchTasks(client, 'b')];
    const refetcher = createRefetcher(client);
    for (let id = 0; id < 300; id += 1) {
      await jest.advanceTimersByTimeAsync(5);
      refetcher.applyChanges([{ type: 'task', id, caseId: 'a' }]);
    }
    await jest.advanceTimersByTimeAsync(5000);
    expect([changed.mock.calls.length, other.mock.calls.length]).toEqual([2, 1]);
  });

  test('a change during a slow first read is not missed', async () => {
    const client = createQueryClient();
    const answers = ['before', 'after'];
    watchTasks(client, 'a', () => new Promise((resolve) => setTimeout(resolve, 1000, answers.shift())));
    createRefetcher(client).applyChanges([{ type: 'task', id: 1, caseId: 'a' }]);
    await jest.advanceTimersByTimeAsync(5000);
    expect(client.getQueryData(['tasks', 'a'])).toBe('after');
  });
});
