import { idSchema } from '@departure-tracker/domain';
import type { ZodType } from 'zod';

import { createLineError, type GtfsError } from './GtfsError';
import { MAX_TEXT_LENGTH } from './limits';

/** One row of a GTFS file. Each error names the file, line, column and value. */
export class GtfsRow {
  constructor(
    private readonly fileName: string,
    readonly lineNumber: number,
    private readonly indexesByColumn: Readonly<Record<string, number>>,
    private readonly fields: readonly string[],
  ) {}

  /** Returns undefined when the field is blank or the file has no such column. */
  findText(column: string): string | undefined {
    const field = this.getField(column);
    const text = field.trim();
    if (text.length > MAX_TEXT_LENGTH) {
      throw this.createError(column, `must have at most ${MAX_TEXT_LENGTH} characters`);
    }
    // CSV takes such a quote as part of the value, which is never what the author meant.
    if (text.startsWith('"') && !field.startsWith('"')) {
      throw this.createError(column, 'must not have a space before its opening quote');
    }
    return text === '' ? undefined : text;
  }

  getText(column: string): string {
    const text = this.findText(column);
    if (text === undefined) {
      throw this.createError(column, 'must not be blank');
    }
    return text;
  }

  getValue<Value>(column: string, schema: ZodType<Value>): Value {
    const result = schema.safeParse(this.getText(column));
    if (!result.success) {
      throw this.createError(column, result.error.issues[0]?.message ?? 'is invalid');
    }
    return result.data;
  }

  /** Returns undefined when the field is blank. */
  findValue<Value>(column: string, schema: ZodType<Value>): Value | undefined {
    return this.findText(column) === undefined ? undefined : this.getValue(column, schema);
  }

  /** Reads a primary key, which must not be in `recordsById` yet. */
  getUniqueId(column: string, recordsById: ReadonlyMap<string, unknown>): string {
    const id = this.getValue(column, idSchema);
    if (recordsById.has(id)) {
      throw this.createError(column, 'must be unique');
    }
    return id;
  }

  /** Resolves a foreign key. `sourceName` names the file that defines `recordsById`. */
  getReference<Value>(
    column: string,
    recordsById: ReadonlyMap<string, Value>,
    sourceName: string,
  ): Value {
    const record = recordsById.get(this.getText(column));
    if (record === undefined) {
      throw this.createError(column, `must be defined in ${sourceName}`);
    }
    return record;
  }

  createError(column: string, requirement: string): GtfsError {
    const value = JSON.stringify(this.getField(column).trim().slice(0, MAX_TEXT_LENGTH));
    const reason = `${column} ${requirement}; received ${value}`;
    return createLineError(this.fileName, this.lineNumber, reason);
  }

  private getField(column: string): string {
    const index = this.indexesByColumn[column];
    return index === undefined ? '' : (this.fields[index] ?? '');
  }
}
