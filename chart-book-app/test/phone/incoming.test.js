import { File, Paths } from 'expo-file-system';
import { createIncomingService } from '../../src/services/phone/IncomingService.js';
import { resetDisk } from '../fakes/expoFileSystem.js';
import { installLinkingFake } from '../fakes/linking.js';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function collectInputs(service) {
  const inputs = [];
  const unsubscribe = service.subscribe((input) => inputs.push(input));
  await flushPromises();
  return { inputs, unsubscribe };
}

async function launchWithUrl(url) {
  installLinkingFake(url);
  return (await collectInputs(createIncomingService())).inputs;
}

function createDocument(...pathSegments) {
  const file = new File(Paths.document, ...pathSegments);
  file.create({ intermediates: true });
  file.write('| C |');
  return file;
}

beforeEach(resetDisk);

test.each(['irealb://One', 'irealbook://One', 'shedbook://charts/One'])(
  'the launch URL %s is delivered as text',
  async (url) => expect(await launchWithUrl(url)).toEqual([{ text: url }])
);

test.each([null, 'shedbook://', 'exp://127.0.0.1:8081'])(
  'the launch URL %s is ignored',
  async (url) => expect(await launchWithUrl(url)).toEqual([])
);

test('the launch URL is not delivered to a second subscription', async () => {
  installLinkingFake('irealb://One');
  const service = createIncomingService();
  await collectInputs(service);
  expect((await collectInputs(service)).inputs).toEqual([]);
});

test('links are delivered to a running app until it unsubscribes', async () => {
  const { emitUrl } = installLinkingFake(null);
  const { inputs, unsubscribe } = await collectInputs(createIncomingService());
  emitUrl('irealb://One');
  unsubscribe();
  emitUrl('irealb://Two');
  expect(inputs).toEqual([{ text: 'irealb://One' }]);
});

test('a copy in the Inbox is read and then deleted', async () => {
  const file = createDocument('Inbox', 'Set.html');
  expect(await launchWithUrl(file.uri)).toEqual([{ text: '| C |' }]);
  expect(file.exists).toBe(false);
});

test('a file outside the Inbox is not deleted', async () => {
  const file = createDocument('Set.html');
  await launchWithUrl(file.uri);
  expect(file.exists).toBe(true);
});

test('a missing file is reported as unreadable', async () => {
  expect(await launchWithUrl(new File(Paths.cache, 'missing.txt').uri)).toEqual([
    { failure: 'unreadable' },
  ]);
});
