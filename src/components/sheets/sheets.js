import {registerSheet} from 'react-native-actions-sheet';
import {PageMenuSheet} from './page_menu';
import {PhrasesSheet} from './phrases';

registerSheet('page-menu', PageMenuSheet);
registerSheet('phrases', PhrasesSheet);
