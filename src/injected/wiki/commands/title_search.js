// Titles are matched here because the web view has a JIT compiler and Hermes
// has none, and so that only the top results cross the bridge.
import {AppError} from '../../../utils/app_error';
import {createTitleIndex, searchTitleIndex} from '../../../utils/title_search';
import {fetchPageSummaries} from '../site/rest_api';

// A download costs about 300 bytes a page, so a larger list is kept for longer:
// 10 seconds for 1,000 pages, and 17 minutes for 100,000.
const MAX_AGE_MS_PER_TITLE = 10;

// `{project, index, expiryTime}` of the last project that was loaded.
let cache = null;

export async function loadTitles({project}) {
  if (cache?.project === project && Date.now() < cache.expiryTime) {
    return;
  }
  const titles = (await fetchPageSummaries(project))
    .sort((left, right) => right.updated - left.updated)
    .map(page => page.title);
  cache = {
    project,
    index: createTitleIndex(titles),
    expiryTime: Date.now() + titles.length * MAX_AGE_MS_PER_TITLE,
  };
}

export function searchTitles({project, query, limit}) {
  if (cache?.project !== project) {
    throw new AppError(
      'notLoaded',
      `The titles of "${project}" are not loaded`,
    );
  }
  const titleIndex = cache.index;
  return searchTitleIndex(titleIndex, query, limit).map(
    index => titleIndex.titles[index],
  );
}
