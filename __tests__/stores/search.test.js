import {reaction} from 'mobx';
import {app} from '../support/app';
import {launchOnWiki} from '../support/wiki';

test('a query and its matches change in one update', async () => {
  await launchOnWiki({page: ['Ideas']});
  const {search} = app.store;
  await search.openSearch('');
  const updates = [];
  const dispose = reaction(
    () => [search.query, search.matches.length],
    update => updates.push(update),
  );

  await search.setQuery('idea');

  dispose();
  expect(updates).toEqual([['idea', 1]]);
});
