import {ROLES} from '@vereda/domain/records/user';
import {pullChanges, pushItems} from '@vereda/domain/wire/sync';
import {pruneFeed} from '../platform/feed/pruneFeed';
import {readPage} from '../platform/feed/readPage';
import type {Subject} from '../platform/subject';
import {applyItems} from './applyItems';

declare module '../platform/transaction' {
  interface Jobs {
    pruneFeed: {};
  }
}

export const sync: Subject = {
  routes(api, services) {
    api.route(pullChanges, ROLES, ({viewer, query}) =>
      readPage(services, viewer, query),
    );

    api.route(pushItems, ROLES, async ({viewer, body}) => ({
      results: await applyItems(services, viewer, body),
      ...(body.since !== undefined && (await readPage(services, viewer, body))),
    }));
  },
  jobs: {pruneFeed},
  schedules: {pruneFeed: '10 7 * * *'},
};
