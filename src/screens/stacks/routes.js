import {NoteFormScreen} from '../notes/NoteForm';
import {OutboxScreen} from '../notes/Outbox';
import {QuickNoteScreen} from '../notes/QuickNote';
import {NewPageScreen} from '../pages/NewPage';
import {SearchScreen} from '../pages/Search';
import {PinFormScreen} from '../pinboard/PinForm';
import {PinboardScreen} from '../pinboard/Pinboard';
import {AboutScreen} from '../settings/About';
import {DailyPageScreen} from '../settings/DailyPage';
import {MenuItemFormScreen} from '../settings/MenuItemForm';
import {MenuItemsScreen} from '../settings/MenuItems';
import {PhraseFormScreen} from '../settings/PhraseForm';
import {PhrasesScreen} from '../settings/Phrases';
import {ProjectScreen} from '../settings/Project';
import {SettingsScreen} from '../settings/Settings';
import {SnippetFormScreen} from '../settings/SnippetForm';
import {SnippetsScreen} from '../settings/Snippets';
import {TemplateFormScreen} from '../settings/TemplateForm';
import {TemplatesScreen} from '../settings/Templates';
import {ToolButtonFormScreen} from '../settings/ToolButtonForm';
import {ToolButtonsScreen} from '../settings/ToolButtons';

function defineCard(component, titleKey) {
  return {component, titleKey, isModal: false};
}

// On iOS a card cannot be pushed above a modal, so whatever a modal opens is one too.
function defineModal(component, titleKey) {
  return {component, titleKey, isModal: true};
}

/** The screens that open above the editor, by route name. */
export const ROUTES = {
  About: defineCard(AboutScreen, 'about.title'),
  DailyPage: defineCard(DailyPageScreen, 'daily.title'),
  MenuItemForm: defineCard(MenuItemFormScreen, 'menuItems.formTitle'),
  MenuItems: defineCard(MenuItemsScreen, 'menuItems.title'),
  NewPage: defineModal(NewPageScreen, 'newPage.title'),
  NoteForm: defineModal(NoteFormScreen, 'notes.formTitle'),
  Outbox: defineModal(OutboxScreen, 'notes.outboxTitle'),
  PhraseForm: defineCard(PhraseFormScreen, 'phrases.formTitle'),
  Phrases: defineCard(PhrasesScreen, 'phrases.title'),
  PinForm: defineModal(PinFormScreen, 'pinboard.formTitle'),
  Pinboard: defineModal(PinboardScreen, 'pinboard.title'),
  Project: defineCard(ProjectScreen, 'project.title'),
  QuickNote: defineModal(QuickNoteScreen, 'notes.title'),
  Search: defineModal(SearchScreen, 'search.title'),
  Settings: defineCard(SettingsScreen, 'settings.title'),
  SnippetForm: defineCard(SnippetFormScreen, 'snippets.formTitle'),
  Snippets: defineCard(SnippetsScreen, 'snippets.title'),
  TemplateForm: defineCard(TemplateFormScreen, 'templates.formTitle'),
  Templates: defineCard(TemplatesScreen, 'templates.title'),
  ToolButtonForm: defineCard(ToolButtonFormScreen, 'toolButtons.formTitle'),
  ToolButtons: defineCard(ToolButtonsScreen, 'toolButtons.title'),
};
