import type {Institution} from '@vereda/domain/records/institution';

declare module '../platform/database/connect' {
  interface Tables {
    /** One row, holding the settings that differ from a new institution's. */
    institution: {settings: Partial<Institution>};
  }
}

export const migrations = {
  '001-c-institution': `
    create table institution (settings jsonb not null);
    insert into institution values ('{}');
  `,
};
