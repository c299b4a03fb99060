import type {ConnectionSettings} from '@vereda/domain/coreBanking/connection';
import type {AdapterPorts, CoreAdapter} from './adapter';
import {createFineractAdapter} from './fineract';
import {createHttpAdapter} from './http';

export function createAdapter(
  settings: ConnectionSettings,
  secret: string,
  ports: AdapterPorts,
): CoreAdapter {
  switch (settings.kind) {
    case 'http':
      return createHttpAdapter(settings, secret, ports);
    case 'fineract':
      return createFineractAdapter(settings, secret, ports);
  }
}
