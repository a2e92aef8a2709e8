import {Connection} from './Connection.js';
import {DelayedEmitter} from './DelayedEmitter.js';
import {SaveQueue} from './SaveQueue.js';
import {TitleIndex} from './TitleIndex.js';
import {config} from './config.js';
import {Editor} from './editor/Editor.js';
import {EditorView} from './editor/EditorView.js';
import {PageModel} from './editor/PageModel.js';
import {
  renderErrorLayout,
  renderListLayout,
  renderPageLayout,
} from './layouts.js';
import {requestJson} from './requests.js';
import {buildPagePath, parseRoute} from './urls.js';

/** Routes within one project, and keeps the open page in sync with the server. */
export class App {
  layout = 'launch';
  isProjectLoaded = false;
  // The URL of the navigation in progress, if any.
  pendingUrl = null;
  // Both are null unless `layout` is `page`.
  page = null;
  editor = null;
  events = new DelayedEmitter();
  titleIndex = new TitleIndex();
  connection = new Connection({
    onOpen: () => this.synchronizeState(),
    onMessage: message => this.handleMessage(message),
  });
  saveQueue = new SaveQueue(this.connection);

  constructor(container) {
    this.container = container;
  }

  start() {
    if (!config.projectName) {
      this.setLayout(config.layout);
      return;
    }
    document.addEventListener('click', event => {
      const link = event.target.closest('a[rel=route]:not([target])');
      if (link) {
        event.preventDefault();
        this.navigate(link.href);
      }
    });
    window.addEventListener('popstate', () => this.loadRoute());
    this.loadRoute();
  }

  getProjectName() {
    if (!this.isProjectLoaded) {
      throw new TypeError('No project is loaded.');
    }
    return config.projectName;
  }

  /** The URL changes at once; the old layout stays until the new one loads. */
  navigate(url) {
    if (new URL(url, location.href).href !== location.href) {
      history.pushState(null, '', url);
    }
    return this.loadRoute();
  }

  async loadRoute() {
    const url = new URL(location.href);
    this.pendingUrl = url;
    const showRoute = await this.fetchRoute(url);
    if (url === this.pendingUrl) {
      this.pendingUrl = null;
      showRoute();
    }
  }

  /** Fetches the data for `url`, and returns the function that displays it. */
  async fetchRoute(url) {
    try {
      const {title, query} = parseRoute(url);
      if (title === undefined) {
        const cards = await requestJson('cards', {query});
        return () => this.showList(cards, query);
      }
      const pageData = await requestJson('page', {title});
      return () => this.showPage(pageData, url);
    } catch (error) {
      return () => this.showError(error);
    }
  }

  setLayout(layout) {
    if (layout !== this.layout) {
      this.layout = layout;
      this.events.queueEvent('layout:changed');
    }
  }

  mountLayout(layout, html) {
    if (layout !== 'error-page' && !this.isProjectLoaded) {
      this.isProjectLoaded = true;
      this.events.queueEvent('project:changed');
      this.connection.connect();
    }
    if (layout === 'page' || this.layout === 'page') {
      this.events.queueEvent('page:changed');
    }
    this.container.innerHTML = html;
    this.page = null;
    this.editor = null;
    this.setLayout(layout);
    document.title = config.projectName;
    window.scrollTo(0, 0);
  }

  showList(cards, query) {
    this.mountLayout('list', renderListLayout(cards, query));
  }

  showError(error) {
    this.mountLayout('error-page', renderErrorLayout(error.message));
  }

  showPage(pageData, url) {
    this.mountLayout('page', renderPageLayout());
    const page = new PageModel(pageData);
    page.resetLines(pageData.lines, this.saveQueue.getChanges(page.id));
    this.page = page;
    this.editor = new Editor(page, {
      onLocalChanges: changes => this.saveQueue.addChanges(page, changes),
      onLinesChange: () => this.events.queueEvent('lines:changed'),
    });
    if (url.searchParams.has('body')) {
      const texts = url.searchParams.get('body').split(/\r?\n/);
      this.editor.applyEdit(page.createSplice(page.lines.length, 0, texts));
    }
    new EditorView(this.editor, this.titleIndex).mount();
    document.getElementById('delete-page').onclick = () => this.deletePage();
    document
      .getElementById(`L${url.hash.slice(1)}`)
      ?.scrollIntoView({block: 'center'});
    this.showPageTitle();
    this.events.queueEvent('lines:changed');
    this.joinPage();
  }

  /** Fires no event. The query stays, so a reload applies `?body=` again. */
  showPageTitle() {
    const {title, isPersistent} = this.page;
    document.title = `${title} - ${config.projectName}`;
    this.container
      .querySelector('main.page')
      .classList.toggle('not-persistent', !isPersistent);
    const path = buildPagePath(config.projectName, title);
    if (isPersistent && !this.pendingUrl && path !== location.pathname) {
      history.replaceState(null, '', path + location.search + location.hash);
    }
  }

  async deletePage() {
    try {
      await requestJson('page', {id: this.page.id}, {method: 'DELETE'});
      await this.navigate(`/${config.projectName}/`);
    } catch (error) {
      this.showError(error);
    }
  }

  joinPage() {
    const {id, loadedVersion} = this.page;
    this.connection.sendMessage({
      type: 'join',
      pageId: id,
      version: loadedVersion,
    });
  }

  synchronizeState() {
    this.saveQueue.sendChangesAfter(0);
    this.titleIndex.loadSummaries();
    if (this.page) {
      this.joinPage();
    }
  }

  applySummary(summary) {
    const {page} = this;
    this.titleIndex.setSummary(summary);
    if (
      summary.id === page?.id &&
      (summary.title !== page.title || !page.isPersistent)
    ) {
      page.isPersistent = true;
      page.title = summary.title;
      this.showPageTitle();
    }
  }

  handleMessage({type, pageId, sequence, summary, changes, lines}) {
    const isOpenPage = pageId === this.page?.id;
    if (type === 'acknowledgement') {
      this.saveQueue.acknowledgeChanges(sequence);
    } else if (type === 'summary') {
      this.applySummary(summary);
    } else if (type === 'deletion') {
      this.titleIndex.deleteSummary(pageId);
    } else if (type === 'changes' && isOpenPage) {
      this.editor.applyRemoteEdit(page => page.applyChanges(changes));
    } else if (type === 'snapshot' && isOpenPage) {
      const pendingChanges = this.saveQueue.getChanges(pageId);
      this.editor.applyRemoteEdit(page =>
        page.resetLines(lines, pendingChanges),
      );
    }
  }
}
