import {NativeModules, Platform} from 'react-native';

/** The app's own Swift and Kotlin modules. Every method returns a promise. */
export class NativeApi {
  /** `pins` is `[{title, url}]` in display order. */
  setWidgetPins(pins) {
    return NativeModules.KaishiWidget.setPins(JSON.stringify(pins));
  }

  /** `pages` is `[{url, title, project}]`; `url` identifies the entry. */
  indexPages(pages) {
    return NativeModules.KaishiSearchIndex.indexPages(pages);
  }

  removeIndexedPages(urls) {
    return NativeModules.KaishiSearchIndex.removePages(urls);
  }

  removeAllIndexedPages() {
    return NativeModules.KaishiSearchIndex.removeAllPages();
  }

  clearWebData() {
    return NativeModules.KaishiWebData.clearData();
  }

  /** iOS shows the keyboard when a script focuses a field; Android does not. */
  async showKeyboard() {
    if (Platform.OS === 'android') {
      await NativeModules.KaishiKeyboard.showKeyboard();
    }
  }
}
