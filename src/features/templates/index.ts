import type {Screens} from '@shared/types/navigation';
import {ProductScreen} from './screens/ProductScreen';
import {TemplateScreen} from './screens/TemplateScreen';
import {TemplatesScreen} from './screens/TemplatesScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    Product: {productId: string};
  }
}

export const templatesScreens = {
  Templates: TemplatesScreen,
  Product: ProductScreen,
  TemplateEditor: TemplateScreen,
} satisfies Screens;
