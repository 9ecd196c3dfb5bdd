import DesignEditorScreen from '../../screens/designs/DesignEditorScreen.js';
import TemplateGalleryScreen from '../../screens/designs/TemplateGalleryScreen.js';

export const routes = { TemplateGallery: TemplateGalleryScreen, DesignEditor: DesignEditorScreen };
