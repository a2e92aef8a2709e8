import {setUpWikiSession} from './support/wiki_session';

const PAGE = {project: 'demo', title: 'a/b 100% 🍊'};

const session = setUpWikiSession();

beforeEach(async () => {
  session.wiki.setPage('demo', [PAGE.title, 'text']);
  await session.openPath('/settings/profile');
});

/** Answers the page's requests under `pathPrefix` in place of the server. */
function stubResponse(pathPrefix, status, body) {
  return session.evaluate(
    stub => {
      const fetchFromServer = window.fetch;
      window.fetch = async (path, options) =>
        path.startsWith(stub.pathPrefix)
          ? new Response(stub.json, {status: stub.status})
          : fetchFromServer(path, options);
    },
    {pathPrefix, status, json: JSON.stringify(body)},
  );
}

test('getUser returns the signed-in user', async () => {
  expect(await session.sendRequest('getUser')).toEqual({
    id: expect.any(String),
    name: 'test-user',
  });
});

test('getUser returns null for a guest', async () => {
  session.wiki.expireSessions();
  expect(await session.sendRequest('getUser')).toBeNull();
});

test('getProjects puts the most recently updated project first', async () => {
  const projects = [
    {name: 'old', displayName: 'Old', updated: 1},
    {name: 'recent', displayName: 'Recent', updated: 2},
  ];
  await stubResponse('/api/projects', 200, {projects});
  expect(await session.sendRequest('getProjects')).toEqual([
    {name: 'recent', displayName: 'Recent'},
    {name: 'old', displayName: 'Old'},
  ]);
});

test('getProjects rejects a guest', async () => {
  session.wiki.expireSessions();
  expect(await session.getErrorCode('getProjects')).toBe('signedOut');
});

test("getProject returns the project's upload settings", async () => {
  const settings = {uploadImageTo: 'gcs', gyazoTeamsName: 'acme'};
  session.wiki.updateProject('demo', settings);
  expect(await session.sendRequest('getProject', {project: 'demo'})).toEqual({
    name: 'demo',
    displayName: 'Demo',
    isMember: true,
    ...settings,
  });
});

test.each([
  [{uploadImaegTo: 'gcs'}, 'gcs'],
  [{}, null],
])('getProject reads %j as uploadImageTo %j', async (fields, uploadImageTo) => {
  await stubResponse('/api/projects/demo', 200, {name: 'demo', ...fields});
  expect(await session.sendRequest('getProject', PAGE)).toMatchObject({
    uploadImageTo,
  });
});

describe('getPageStatus', () => {
  test('finds a saved page', async () => {
    expect(await session.sendRequest('getPageStatus', PAGE)).toEqual({
      exists: true,
      id: expect.any(String),
      title: PAGE.title,
    });
  });

  test('follows a rename when asked to', async () => {
    session.wiki.renamePage('demo', PAGE.title, 'Renamed');
    expect(
      await session.sendRequest('getPageStatus', {
        ...PAGE,
        followsRename: true,
      }),
    ).toMatchObject({exists: true, title: 'Renamed'});
  });

  test.each([404, 200])(
    'reports a missing page that has status %i',
    async status => {
      session.wiki.setMissingPageStatus(status);
      expect(
        await session.sendRequest('getPageStatus', {...PAGE, title: 'Missing'}),
      ).toEqual({exists: false});
    },
  );

  test.each([
    [{status: 401}, 'signedOut'],
    [{status: 403}, 'notMember'],
    [{status: 500}, 'serverError'],
    [{isNetworkError: true}, 'offline'],
    [{isServiceWorkerCached: true}, 'offline'],
  ])('rejects %j with %s', async (fault, code) => {
    session.wiki.setRestFault(fault);
    expect(await session.getErrorCode('getPageStatus', PAGE)).toBe(code);
  });

  test('does not take a missing project for a missing page', async () => {
    expect(
      await session.getErrorCode('getPageStatus', {
        ...PAGE,
        project: 'missing',
      }),
    ).toBe('notFound');
  });

  test.each([
    [
      'a removed route',
      404,
      {name: 'NotFoundError', message: 'Page not found.'},
    ],
    ['an unknown body', 200, {page: {}}],
  ])('does not take %s for a missing page', async (_, status, body) => {
    await stubResponse('/api/pages/v2/', status, body);
    expect(await session.getErrorCode('getPageStatus', PAGE)).toBe(
      'serverError',
    );
  });
});
