import {setUpWiki} from './support/fixture';

const wiki = setUpWiki();

async function requestJson(
  path,
  {cookie = wiki.createSessionCookie(), method} = {},
) {
  const headers = cookie ? {Cookie: `${cookie.name}=${cookie.value}`} : {};
  const response = await fetch(wiki.origin + path, {headers, method});
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json(),
  };
}

describe('users and projects', () => {
  test('a guest gets 200 from users/me', async () => {
    const response = await requestJson('/api/users/me', {cookie: null});
    expect(response).toMatchObject({status: 200, body: {isGuest: true}});
  });

  test('a guest gets an HttpOnly session cookie', async () => {
    const {headers} = await requestJson('/api/users/me', {cookie: null});
    expect(headers.get('set-cookie')).toMatch(/^connect\.sid=.+HttpOnly/);
  });

  test.each(['test-user', 'other-user'])(
    'a session cookie signs in %s',
    async name => {
      const {body} = await requestJson('/api/users/me', {
        cookie: wiki.createSessionCookie(name),
      });
      expect(body).toMatchObject({id: expect.any(String), name});
    },
  );

  test('an expired session is a guest', async () => {
    const cookie = wiki.createSessionCookie();
    wiki.expireSessions();
    const {body} = await requestJson('/api/users/me', {cookie});
    expect(body).toEqual({isGuest: true});
  });

  test("the project list has only the user's projects", async () => {
    const {body} = await requestJson('/api/projects');
    expect(body.projects.map(project => project.name)).toEqual([
      'demo',
      'team',
    ]);
  });

  test('a guest gets NotLoggedInError for the project list', async () => {
    const response = await requestJson('/api/projects', {cookie: null});
    expect(response).toMatchObject({
      status: 401,
      body: {name: 'NotLoggedInError'},
    });
  });

  test.each([
    ['private', 403, 'NotMemberError'],
    ['unknown', 404, 'NotFoundError'],
  ])('project %s responds with %i %s', async (project, status, name) => {
    const response = await requestJson(`/api/projects/${project}`);
    expect(response).toMatchObject({status, body: {name}});
  });

  test('a project reports its upload settings', async () => {
    const settings = {uploadImageTo: 'gcs', gyazoTeamsName: 'example'};
    wiki.updateProject('demo', settings);
    const {body} = await requestJson('/api/projects/demo');
    expect(body).toMatchObject({isMember: true, ...settings});
  });

  test('uploadImageTo can be absent', async () => {
    wiki.updateProject('demo', {uploadImageTo: undefined});
    const {body} = await requestJson('/api/projects/demo');
    expect(body).not.toHaveProperty('uploadImageTo');
  });

  test.each(['abc', '', null, undefined])(
    'the Gyazo token can be %p',
    async token => {
      wiki.setGyazoToken(token);
      const {body} = await requestJson('/api/login/gyazo/oauth-upload/token');
      expect(body.token).toBe(token);
    },
  );
});

describe('pages', () => {
  beforeEach(() => wiki.setPage('demo', ['My page', '[Link] #tag [* bold]']));

  test.each(['My_page', 'my%20PAGE'])(
    '%s resolves to the page',
    async title => {
      const {body} = await requestJson(`/api/pages/v2/demo/${title}`);
      expect(body).toMatchObject({
        title: 'My page',
        persistent: true,
        lines: [{text: 'My page'}, {text: '[Link] #tag [* bold]'}],
      });
    },
  );

  test('the unversioned path is 404 for an existing page', async () => {
    const response = await requestJson('/api/pages/demo/My_page');
    expect(response).toMatchObject({
      status: 404,
      body: {name: 'NotFoundError'},
    });
  });

  test.each([
    [404, {name: 'NotFoundError'}],
    [200, {persistent: false}],
  ])('a missing page can be %i', async (status, body) => {
    wiki.setMissingPageStatus(status);
    const response = await requestJson('/api/pages/v2/demo/Missing');
    expect(response).toMatchObject({status, body});
  });

  test('an old title resolves only with followRename', async () => {
    wiki.renamePage('demo', 'My page', 'Renamed');
    const path = '/api/pages/v2/demo/My_page';
    expect(await requestJson(path)).toMatchObject({status: 404});
    expect(await requestJson(`${path}?followRename=true`)).toMatchObject({
      body: {title: 'Renamed'},
    });
  });

  test('a write rejects cookie authentication', async () => {
    const {status} = await requestJson('/api/pages/v2/demo/My_page', {
      method: 'POST',
    });
    expect(status).toBe(401);
  });

  test('the title list includes links', async () => {
    const {body} = await requestJson('/api/pages/demo/search/titles');
    expect(body).toMatchObject([{title: 'My page', links: ['Link', 'tag']}]);
  });

  test('the title list continues after 10,000 titles', async () => {
    for (let number = 1; number <= 10000; number += 1) {
      wiki.setPage('demo', [`Page ${number}`]);
    }
    const path = '/api/pages/demo/search/titles';
    const first = await requestJson(path);
    const second = await requestJson(
      `${path}?followingId=${first.headers.get('x-following-id')}`,
    );
    expect(first.body).toHaveLength(10000);
    expect(second.body).toMatchObject([{title: 'Page 10000'}]);
    expect(second.headers.get('x-following-id')).toBe('');
  });
});

describe('faults', () => {
  test('a status fault replaces the response', async () => {
    wiki.setRestFault({status: 503});
    expect(await requestJson('/api/projects')).toMatchObject({status: 503});
  });

  test('a cached response has the service worker header', async () => {
    wiki.setRestFault({isServiceWorkerCached: true});
    const {headers} = await requestJson('/api/pages/v2/demo/Missing');
    expect(headers.has('x-serviceworker-cached')).toBe(true);
  });

  test('a network fault rejects the fetch', async () => {
    wiki.setRestFault({isNetworkError: true});
    await expect(requestJson('/api/projects')).rejects.toThrow('fetch failed');
  });
});
