import { z } from 'zod';

const MAX_ISSUE_COUNT = 5;
const MAX_VALUE_LENGTH = 40;

function describeIssue({ path, message, input }: z.core.$ZodIssue, rootName: string): string {
  const description = `${z.core.toDotPath(path) || rootName}: ${message}`;
  if (typeof input !== 'string' && !Number.isFinite(input)) {
    return description;
  }
  const value = JSON.stringify(input);
  const ellipsis = value.length > MAX_VALUE_LENGTH ? '…' : '';
  return `${description}; received ${value.slice(0, MAX_VALUE_LENGTH)}${ellipsis}`;
}

/**
 * Names each invalid field, or `rootName` when the whole value is invalid. Values appear only when
 * the schema was parsed with `reportInput`.
 */
export function describeIssues({ issues }: z.ZodError, rootName: string): string {
  return issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => describeIssue(issue, rootName))
    .join('. ');
}
