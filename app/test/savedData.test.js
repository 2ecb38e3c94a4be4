import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { storage } from '../src/platform/storage';
import { deviceStore } from '../src/services/device/deviceStore';
import { createQueryClient } from '../src/services/sync/queryClient';
import { createRefetcher } from '../src/services/sync/refetcher';
import { openSavedReads, SAVED_LIMITS } from '../src/services/sync/savedReads';

afterEach(async () => {
  jest.useRealTimers();
  await storage.removeMany(await storage.getAllKeys());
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
    await storage.setItem('member/ben/drafts/one', sealed);
    await storage.setItem('member/ada/drafts/two', sealed.slice(0, -8));
    expect(await deviceStore('ben', 'drafts').get('one')).toBeNull();
    expect(await deviceStore('ada', 'drafts').entries()).toEqual([['one', note]]);
  });

  test('spreads a long value over rows that Android can read, and leaves none behind', async () => {
    const rows = createAsyncStorage('teamcase');
    for (const length of [3_500_000, 2_000_000, 5]) {
      const text = 'abcdefg'.repeat(500_000).slice(0, length);
      await storage.setItem('long', text);
      expect((await storage.getMany(await storage.getAllKeys())).long === text).toBe(true);
    }
    expect(await rows.getAllKeys()).toHaveLength(4);
    await storage.removeItem('long');
    expect(await rows.getAllKeys()).toEqual([]);
  });

  test('upgrades each kind of value by itself, and leaves alone what a later release wrote', async () => {
    await Promise.all(['drafts', 'uploads'].map((name) => deviceStore('ada', name).set('one', note)));
    const drafts = deviceStore('ada', 'drafts', { upgrades: [({ text }, key) => ({ key, body: text })] });
    await drafts.set('two', { body: 'new' });
    expect(Object.fromEntries(await drafts.entries())).toEqual({ one: { key: 'one', body: note.text }, two: { body: 'new' } });
    expect(await deviceStore('ada', 'uploads').get('one')).toEqual(note);
    expect(await deviceStore('ada', 'drafts').get('two')).toBeNull();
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

  test('a case with the most tasks is saved whole', async () => {
    const tasks = Array.from({ length: 5000 }, (_, id) => ({ id, fields: 'x'.repeat(500) }));
    const client = await saveAndRestart({}, (before) => before.setQueryData(['caseTasks'], tasks), 1);
    expect(client.getQueryData(['caseTasks'])).toHaveLength(5000);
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

  test('a list that is scrolled far is refetched less often, and still catches up', async () => {
    const client = createQueryClient();
    let latest = 0;
    const queryFn = jest.fn(async () => latest);
    const list = { queryKey: ['list'], queryFn, initialPageParam: 0, getNextPageParam: () => 1, meta: { watches: ['case'] } };
    await client.fetchInfiniteQuery({ ...list, pages: 20 });
    new InfiniteQueryObserver(client, list).subscribe(() => {});
    const refetcher = createRefetcher(client);
    for (latest = 1; latest < 30; latest += 1) {
      refetcher.applyChanges([{ type: 'case', id: latest }]);
      await jest.advanceTimersByTimeAsync(1000);
    }
    await jest.advanceTimersByTimeAsync(60_000);
    expect(queryFn).toHaveBeenCalledTimes(40);
    expect(client.getQueryData(['list']).pages[0]).toBe(30);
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
