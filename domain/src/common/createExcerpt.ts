/** Returns `text` on one line, cut with an ellipsis after `maxLength` code points. */
export function createExcerpt(text: string, maxLength: number): string {
  const characters = Array.from(text.trim().replace(/\s+/g, " "));
  if (characters.length <= maxLength) return characters.join("");
  return `${characters.slice(0, maxLength).join("").trimEnd()}…`;
}
