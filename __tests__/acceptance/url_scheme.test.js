import {PLATFORMS} from '../support/app';
import {
  getDocumentLoads,
  launchOnWiki,
  readEditorLines,
  waitForPage,
  wiki,
} from '../support/wiki';

test.each(PLATFORMS)(
  'on %s a link starts the closed app on its page, with one document load',
  async platform => {
    wiki.setPage('team', ['Ideas', 'first']);

    await launchOnWiki({
      platform,
      launchUrl: 'kaishi://open?project=team&page=Ideas',
    });

    await waitForPage('Ideas');
    expect(await readEditorLines()).toEqual(['Ideas', 'first']);
    expect(getDocumentLoads()).toEqual(['/team/Ideas']);
  },
);
