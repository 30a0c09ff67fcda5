import { createDraftSaver } from '../../../src/utils/draftSaver';

function setUp() {
  const disk = { isFull: false, written: [] };
  const statuses = [];
  const saver = createDraftSaver(
    async draft => {
      await Promise.resolve();
      if (disk.isFull) throw new Error('full');
      return draft !== 'too long' && disk.written.push(draft) > 0;
    },
    status => statuses.push(status),
  );
  return { disk, statuses, saver };
}

test('drafts that arrive during a write give way to the newest', async () => {
  const { disk, statuses, saver } = setUp();
  ['a', 'ab', 'abc'].forEach(saver.save);
  expect(await saver.settle()).toBe(true);
  expect(disk.written).toEqual(['a', 'abc']);
  expect(statuses).toEqual(['saving', 'saved']);
});

test('a failed draft is kept until a later try stores it', async () => {
  const { disk, statuses, saver } = setUp();
  disk.isFull = true;
  saver.save('a');
  expect(await saver.settle()).toBe(false);
  disk.isFull = false;
  expect(await saver.settle()).toBe(true);
  expect(disk.written).toEqual(['a']);
  expect(statuses).toEqual(['saving', 'failed', 'saved']);
});

test('a refused draft counts as unsaved until it is mended', async () => {
  const { statuses, saver } = setUp();
  saver.save('too long');
  expect(await saver.settle()).toBe(false);
  saver.save('short');
  expect(await saver.settle()).toBe(true);
  expect(statuses).toEqual(['saving', 'refused', 'saved']);
});

test('a discarded draft is never written', async () => {
  const { disk, saver } = setUp();
  ['a', 'ab'].forEach(saver.save);
  await saver.discardWith(async () => true);
  await new Promise(setImmediate);
  expect(await saver.settle()).toBe(true);
  expect(disk.written).toEqual(['a']);
});

test('a draft is still unsaved if deleting its record fails', async () => {
  const { disk, saver } = setUp();
  disk.isFull = true;
  saver.save('a');
  expect(await saver.discardWith(async () => false)).toBe(false);
  expect(await saver.settle()).toBe(false);
  disk.isFull = false;
  await saver.settle();
  expect(disk.written).toEqual(['a']);
});
