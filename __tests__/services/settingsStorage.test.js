import AsyncStorage from '@react-native-async-storage/async-storage';
import { settingsStorage } from '../../src/services/settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

beforeEach(() => {
  const items = new Map();
  AsyncStorage.getItem.mockImplementation(async key => items.get(key) ?? null);
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    items.set(key, value);
  });
});

test('reads null on the first run', async () => {
  expect(await settingsStorage.readSettings()).toBeNull();
});

test('reads back the written settings', async () => {
  await settingsStorage.writeSettings({ lockEnabled: true });

  expect(await settingsStorage.readSettings()).toEqual({ lockEnabled: true });
});

test('rejects when the storage is unreadable', async () => {
  AsyncStorage.getItem.mockRejectedValue(new Error('I/O error'));

  await expect(settingsStorage.readSettings()).rejects.toThrow('I/O error');
});

test.each(['', '{"lockEna', 'null', '[]', '7', '"text"'])(
  'rejects the stored value %j',
  async storedValue => {
    AsyncStorage.getItem.mockResolvedValue(storedValue);

    await expect(settingsStorage.readSettings()).rejects.toThrow('JSON');
  },
);

test('rejects when the write fails', async () => {
  AsyncStorage.setItem.mockRejectedValue(new Error('Disk full'));

  await expect(settingsStorage.writeSettings({})).rejects.toThrow('Disk full');
});
