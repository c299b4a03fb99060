import type {Screens} from '@shared/types/navigation';
import {ApiKeysScreen} from './screens/ApiKeysScreen';
import {ExportsScreen} from './screens/ExportsScreen';
import {NewApiKeyScreen} from './screens/NewApiKeyScreen';
import {WebhookFormScreen} from './screens/WebhookFormScreen';
import {WebhookScreen} from './screens/WebhookScreen';
import {WebhooksScreen} from './screens/WebhooksScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    Webhook: {id: string};
    WebhookForm: {id?: string};
    NewApiKey: undefined;
  }
}

export const integrationsScreens = {
  Webhooks: WebhooksScreen,
  Webhook: WebhookScreen,
  WebhookForm: WebhookFormScreen,
  ApiKeys: ApiKeysScreen,
  NewApiKey: NewApiKeyScreen,
  Exports: ExportsScreen,
} satisfies Screens;
