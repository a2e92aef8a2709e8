import {setUpWikiSession} from './support/wiki_session';

const project = 'demo';
const session = setUpWikiSession();

beforeEach(() => session.openPage(['Title', 'a']));

test('appended lines keep their ids on the server', async () => {
  const lineIds = await session.sendRequest('appendLines', {texts: ['b', 'c']});
  await session.sendRequest('waitForSave');

  const {lines} = await session.sendRequest('getSavedPage', {
    project,
    title: 'Title',
  });

  expect(lines.slice(2)).toMatchObject([
    {id: lineIds[0], text: 'b'},
    {id: lineIds[1], text: 'c'},
  ]);
});

test("a search matches the project's titles", async () => {
  session.wiki.setPage(project, ['ｶﾞｲﾄﾞ']);
  await session.sendRequest('loadTitles', {project});

  const titles = await session.sendRequest('searchTitles', {
    project,
    query: 'がい',
    limit: 10,
  });

  expect(titles).toEqual(['ｶﾞｲﾄﾞ']);
});

describe('an upload', () => {
  const bytes = Buffer.from(Array.from({length: 256}, (_, index) => index));
  const upload = {transferId: '1', project, mime: 'image/jpeg', size: 256};

  function sendChunk(start, end) {
    const base64 = bytes.subarray(start, end).toString('base64');
    return session.sendRequest('addUploadChunk', {transferId: '1', base64});
  }

  test('joins its chunks byte for byte', async () => {
    await sendChunk(0, 100);
    await sendChunk(100, 256);

    await session.sendRequest('finishUpload', upload);

    expect(session.wiki.getUploadedFiles()[0].bytes).toEqual(bytes);
  });

  test('is rejected when a reload has lost a chunk', async () => {
    await sendChunk(100, 256);

    expect(await session.getErrorCode('finishUpload', upload)).toBe(
      'documentEnded',
    );
  });
});
