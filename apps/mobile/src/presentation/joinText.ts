type OptionalText = string | false | null | undefined;

/** Joins the parts that are present, for display on one line. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one sentence for a screen reader. */
export function joinSpokenText(...parts: OptionalText[]): string {
  return `${parts.filter(Boolean).join(', ')}.`;
}
