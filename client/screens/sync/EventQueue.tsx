export function EventQueue(): null {
  return null;
}
