/** The first letters of the first and the last word of `name`, capitalised as in Turkish. */
export function formatInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.replaceAll('i', 'İ').toUpperCase();
}
