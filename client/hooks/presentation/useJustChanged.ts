import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 600;

/** True for a moment after `value` changes, so that a second tap cannot hit a swapped-in button. */
export function useJustChanged(value: boolean): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== value;
}
