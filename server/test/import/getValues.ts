/** The values of an extractor's findings, without their spans and without the blank fields. */
export function getValues(findings) {
  return Object.fromEntries(
    Object.entries(findings).flatMap(([key, finding]) => (finding ? [[key, finding.value]] : [])),
  );
}
