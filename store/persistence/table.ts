import { chunk } from 'es-toolkit/array';

import { applyEdits, type Edit, type Identified } from '@/rules/studio/change';
import { groupBy } from '@/rules/studio/groupBy';

/** In UTF-16 units, so at most 192 KB of UTF-8. Only a page with a single record can be longer. */
const MAX_PAGE_LENGTH = 64_000;

/** A run of records stored as one JSON array. */
export interface Page {
  key: string;
  records: readonly Identified[];
}

export interface PageContent {
  records: readonly Identified[];
  text: string;
}

/** Replaces `oldPage` by zero or more pages. `oldPage` is absent when pages are only added. */
export interface PageRewrite {
  oldPage?: Page;
  contents: PageContent[];
}

function paginate(records: readonly Identified[]): PageContent[] {
  if (records.length === 0) return [];
  const text = JSON.stringify(records);
  if (text.length <= MAX_PAGE_LENGTH || records.length === 1) return [{ records, text }];

  // Splitting to three quarters of the limit leaves room for notes to be added.
  const pageCount = Math.ceil(text.length / (0.75 * MAX_PAGE_LENGTH));
  return chunk(records, Math.ceil(records.length / pageCount)).flatMap(paginate);
}

/** The in-memory image of one table's stored pages. */
export class Table {
  readonly pages: Page[] = [];
  private readonly pagesByRecordId = new Map<string, Page>();

  constructor(pages: readonly Page[]) {
    pages.forEach((page) => this.addPage(page));
  }

  listRecords(): Identified[] {
    // concat copies natively, where flatMap visits each record.
    return ([] as Identified[]).concat(...this.pages.map((page) => page.records));
  }

  /** A record stays in its page, and a new record joins the last page. */
  planEdits(edits: readonly Edit<Identified>[]): PageRewrite[] {
    const editsByPage = groupBy(edits, (edit) => this.pagesByRecordId.get(edit.id) ?? this.pages.at(-1));
    return Array.from(editsByPage, ([oldPage, pageEdits]) => ({
      oldPage,
      contents: paginate(applyEdits(oldPage?.records ?? [], pageEdits)),
    }));
  }

  planReplacement(records: readonly Identified[]): PageRewrite[] {
    return [...this.pages.map((oldPage) => ({ oldPage, contents: [] })), { contents: paginate(records) }];
  }

  addPage(page: Page): void {
    this.pages.push(page);
    page.records.forEach((record) => this.pagesByRecordId.set(record.id, page));
  }

  removePage(page: Page): void {
    this.pages.splice(this.pages.indexOf(page), 1);
    page.records.forEach((record) => this.pagesByRecordId.delete(record.id));
  }

  /** Replaces the records of `page`, which keeps its key and its position. */
  updatePage(page: Page, records: readonly Identified[]): void {
    const remainingIds = new Set(records.map((record) => record.id));
    for (const { id } of page.records) if (!remainingIds.has(id)) this.pagesByRecordId.delete(id);
    for (const id of remainingIds) this.pagesByRecordId.set(id, page);
    page.records = records;
  }
}
