import {Keyboard} from 'react-native';
import {
  CommonActions,
  StackActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {SheetManager} from 'react-native-actions-sheet';

/** Lets stores open screens and sheets. */
export class Navigator {
  containerRef = createNavigationContainerRef();
  #deferredActions = [];
  #resolversBySheetId = new Map();

  /** The container's `onReady`. A launch link is handled before it mounts. */
  handleReady = () => {
    this.#deferredActions.splice(0).forEach(this.#dispatchAction);
  };

  /** Opens a screen above the current one, or returns to it if it is open. */
  showScreen(name, params) {
    SheetManager.hideAll();
    this.#dispatchAction(CommonActions.navigate(name, params, {pop: true}));
  }

  /** Closes everything above the editor. A form with changes asks first. */
  showEditor() {
    SheetManager.hideAll();
    this.#dispatchAction(StackActions.popTo('Editor'));
  }

  isEditorShown() {
    return this.containerRef.current?.getCurrentRoute()?.name === 'Editor';
  }

  /**
   * Resolves with the user's choice, or undefined if the sheet is dismissed or
   * requested again: one choice never reaches two callers.
   */
  showSheet(sheetId) {
    Keyboard.dismiss();
    this.#resolversBySheetId.get(sheetId)?.();
    return new Promise(resolve => {
      this.#resolversBySheetId.set(sheetId, resolve);
      SheetManager.show(sheetId, {
        // By default a sheet is nested in an open one, and is unmounted with it
        // without a result.
        context: 'global',
        // A sheet that has just closed opens again only for a new payload object.
        payload: {},
      }).then(result => resolve(result?.choice));
    });
  }

  #dispatchAction = action => {
    if (this.containerRef.isReady()) {
      this.containerRef.dispatch(action);
    } else {
      this.#deferredActions.push(action);
    }
  };
}
