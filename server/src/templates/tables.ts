import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import type {Product} from '@vereda/domain/records/product';

interface Edited {
  /** The sign-in that saved last, which may save again without having seen the revision. */
  editorSessionId: string;
}

declare module '../platform/database/connect' {
  interface Tables {
    products: Edited & {id: string; record: Product};
    formTemplates: Edited & {
      id: string;
      productId: string;
      version: number;
      status: FormTemplate['status'];
      content: Pick<FormTemplate, 'sections' | 'rules'>;
      revision: number;
      publishedAt: string | null;
      updatedAt: string;
    };
  }
}

export const migrations = {
  '001-d-templates': `
    create table products (
      id uuid primary key,
      record jsonb not null,
      editor_session_id uuid not null
    );
    create table form_templates (
      id uuid primary key,
      product_id uuid not null references products,
      version integer not null,
      status text not null,
      content jsonb not null,
      revision integer not null,
      editor_session_id uuid not null,
      published_at timestamptz,
      updated_at timestamptz not null
    );
    create unique index on form_templates (product_id, version) where status <> 'draft';
  `,
};
