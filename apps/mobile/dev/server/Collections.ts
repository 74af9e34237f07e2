import { randomUUID } from "node:crypto";
import { refuse } from "./refusal";

type Row = { id: string; version?: number } & Record<string, unknown>;

/** Generic rows by collection path, such as "/projects". It applies no rule of any feature. */
export class Collections {
  private readonly rowsByPath = new Map<string, Row[]>();

  getRows(path: string): Row[] {
    const rows = this.rowsByPath.get(path) ?? [];
    this.rowsByPath.set(path, rows);
    return rows;
  }

  create(path: string, body: object): Row {
    const row = { id: randomUUID(), version: 1, ...body };
    this.getRows(path).push(row);
    return row;
  }

  read(itemPath: string): Row {
    const { rows, index } = this.locate(itemPath);
    const row = rows[index];
    if (!row) throw refuse("not_found", "This item was deleted, or you are not allowed to see it.");
    return row;
  }

  update(itemPath: string, body: Record<string, unknown>): Row {
    const row = this.read(itemPath);
    if (body.version !== row.version)
      throw refuse("version_conflict", "Someone else changed this.");
    return Object.assign(row, body, { version: Number(row.version) + 1 });
  }

  remove(itemPath: string) {
    this.read(itemPath);
    const { rows, index } = this.locate(itemPath);
    rows.splice(index, 1);
  }

  private locate(itemPath: string) {
    const separatorIndex = itemPath.lastIndexOf("/");
    const rows = this.getRows(itemPath.slice(0, separatorIndex));
    return { rows, index: rows.findIndex((row) => row.id === itemPath.slice(separatorIndex + 1)) };
  }
}
