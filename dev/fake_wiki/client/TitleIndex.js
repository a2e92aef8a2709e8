import {requestJson} from './requests.js';
import {toTitleLc} from './urls.js';

/** The project's titles and link targets. It is empty until it has loaded. */
export class TitleIndex {
  summariesById = new Map();
  cachedEntries = null;
  // Updates wait for a load in progress, whose response may predate them.
  loadPromise = Promise.resolve();

  loadSummaries() {
    this.loadPromise = requestJson('summaries').then(
      summaries => {
        this.summariesById = new Map(
          summaries.map(summary => [summary.id, summary]),
        );
        this.cachedEntries = null;
      },
      // The next connection loads them again.
      () => {},
    );
  }

  async setSummary(summary) {
    await this.loadPromise;
    this.summariesById.set(summary.id, summary);
    this.cachedEntries = null;
  }

  async deleteSummary(pageId) {
    await this.loadPromise;
    this.summariesById.delete(pageId);
    this.cachedEntries = null;
  }

  getEntries() {
    this.cachedEntries ??= this.buildEntries();
    return this.cachedEntries;
  }

  buildEntries() {
    const entriesByTitleLc = new Map();
    function addEntry(title, exists, updated) {
      const titleLc = toTitleLc(title);
      if (!entriesByTitleLc.has(titleLc)) {
        entriesByTitleLc.set(titleLc, {title, titleLc, exists, updated});
      }
    }
    const summaries = [...this.summariesById.values()];
    summaries.forEach(({title, updated}) => addEntry(title, true, updated));
    summaries
      .flatMap(({links}) => links)
      .forEach(link => addEntry(link, false, 0));
    return [...entriesByTitleLc.values()];
  }
}
