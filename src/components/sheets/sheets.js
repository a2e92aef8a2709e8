import {registerSheet} from 'react-native-actions-sheet';
import {ImageCropSheet} from './image_crop';
import {ImageDestinationSheet} from './image_destination';
import {ImageSourceSheet} from './image_source';
import {PageMenuSheet} from './page_menu';
import {PhrasesSheet} from './phrases';

registerSheet('image-crop', ImageCropSheet);
registerSheet('image-destination', ImageDestinationSheet);
registerSheet('image-source', ImageSourceSheet);
registerSheet('page-menu', PageMenuSheet);
registerSheet('phrases', PhrasesSheet);
