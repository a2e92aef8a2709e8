import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

// Each page change ends an active find, which has its own listeners.
function changePages(changeCount) {
  return session.evaluate(async count => {
    const {receiveMessage} = window.kaishiBridge;
    let failureCount = 0;
    for (let index = 0; index < count; index++) {
      const title = index % 2 === 0 ? 'Other' : 'Title';
      await receiveMessage({type: 'findText', payload: {query: 'text'}});
      await receiveMessage({type: 'openPage', payload: {title}});
      const messages = window.postedMessages.splice(0);
      failureCount += messages.filter(message => message.error).length;
    }
    return failureCount;
  }, changeCount);
}

// Leaves out the JIT's machine code, which grows while functions warm up, and
// the browser's own objects, which include a DevTools record of each request.
async function measureHeapSize(cdpSession) {
  const chunks = [];
  const addChunk = ({chunk}) => chunks.push(chunk);
  cdpSession.on('HeapProfiler.addHeapSnapshotChunk', addChunk);
  await cdpSession.send('HeapProfiler.takeHeapSnapshot');
  cdpSession.off('HeapProfiler.addHeapSnapshotChunk', addChunk);
  const {snapshot, nodes} = JSON.parse(chunks.join(''));
  const fields = snapshot.meta.node_fields;
  const [typeNames] = snapshot.meta.node_types;
  let heapSize = 0;
  for (let index = 0; index < nodes.length; index += fields.length) {
    if (!['code', 'native'].includes(typeNames[nodes[index]])) {
      heapSize += nodes[index + fields.indexOf('self_size')];
    }
  }
  return heapSize;
}

async function measureMemory() {
  const {cdpSession} = session.browser;
  await session.waitForFrames();
  const heapSize = await measureHeapSize(cdpSession);
  const {jsEventListeners} = await cdpSession.send('Memory.getDOMCounters');
  const wikiListenerCounts = await session.evaluate(() =>
    ['lines', 'page', 'layout', 'project'].map(name =>
      window.cosense.listenerCount(`${name}:changed`),
    ),
  );
  return {
    heapSize,
    listenerCounts: [jsEventListeners, ...wikiListenerCounts],
  };
}

test('1,000 page changes add no listener and at most a tenth of the heap', async () => {
  session.wiki.setPage('demo', ['Other', 'text']);
  await session.openPage(['Title', 'text']);
  expect(await changePages(100)).toBe(0);
  const before = await measureMemory();
  expect(await changePages(900)).toBe(0);
  const after = await measureMemory();
  expect(after.listenerCounts).toEqual(before.listenerCounts);
  expect(after.heapSize / before.heapSize).toBeLessThanOrEqual(1.1);
}, 180000);
