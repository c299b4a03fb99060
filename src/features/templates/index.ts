import type {Screens} from '@shared/types/navigation';
import {ProductScreen} from './screens/ProductScreen';
import {TemplateScreen} from './screens/TemplateScreen';
import {TemplatesScreen} from './screens/TemplatesScreen';

export const templatesScreens = {
  Templates: TemplatesScreen,
  Product: ProductScreen,
  TemplateEditor: TemplateScreen,
} satisfies Screens;
