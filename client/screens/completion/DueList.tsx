export function DueList(): null {
  return null;
}
