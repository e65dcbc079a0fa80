import { shareAsync } from 'expo-sharing';

import { exportFiles } from '../../src/services/export-files';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  let exists = false;
  function setExists(value) {
    if (exists === value) throw new Error(`The directory's existence is already ${value}.`);
    exists = value;
    mockFiles.clear();
  }
  function Directory(parent, name) {
    const uri = `${parent}/${name}`;
    return { uri, exists, create: () => setExists(true), delete: () => setExists(false) };
  }
  function File(directory, name) {
    const uri = `${directory.uri}/${name}`;
    return { uri, create: () => {}, write: async (text) => mockFiles.set(uri, text) };
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => exportFiles.clear());

test('the share sheet gets the written file as JSON', async () => {
  await exportFiles.share('data.json', '{}');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(mockFiles.get(uri)).toBe('{}');
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
});

test('an export replaces the previous one', async () => {
  await exportFiles.share('monday.json', '{}');

  await exportFiles.share('tuesday.json', '{}');

  expect([...mockFiles.keys()]).toEqual(['file:///cache/export/tuesday.json']);
});
