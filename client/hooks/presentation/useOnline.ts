import { createContext, useContext } from "react";

export const OnlineContext = createContext(true);

export function useOnline(): boolean {
  return useContext(OnlineContext);
}
