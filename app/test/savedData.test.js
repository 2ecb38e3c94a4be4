import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { secureStore } from '../src/platform/secureStore';
import { storage } from '../src/platform/storage';
import { deviceStore } from '../src/services/device/deviceStore';

beforeAll(() => secureStore.set('storageKey', 'BwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwc='));

afterEach(async () => {
  await storage.removeMany(await storage.getAllKeys());
});

describe('the device store', () => {
  const note = { text: 'Válvula 水泵 🔧' };

  test('seals values, and keeps memberships apart', async () => {
    await deviceStore('ada', 'drafts').set('one', note);
    expect(await deviceStore('ada', 'drafts').entries()).toEqual([['one', note]]);
    expect(await deviceStore('ben', 'drafts').entries()).toEqual([]);
    const sealed = await storage.getItem('member/ada/drafts/one');
    expect(sealed).toMatch(/^v2\./);
    expect(Buffer.from(sealed.split('.').at(-1), 'base64').toString()).not.toContain('Válvula');
  });

  test('opens what 1.0.0 sealed, in its own row only', async () => {
    const sealed = 'v1.kUd599PZV4Vqpbbebo062ep7YFIS1Dci4QUWc0siGKi5naWNM+ZPQW98ajGX31ETLDfu6cCT9/SOyyngepQEFEJ44VRl8l+PEaTlyPn7VMv61j9x8FwxXDUwutg=';
    await Promise.all(['one', 'two'].map((key) => storage.setItem(`member/ada/drafts/${key}`, sealed)));
    expect(await deviceStore('ada', 'drafts').entries()).toEqual([['one', note]]);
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
