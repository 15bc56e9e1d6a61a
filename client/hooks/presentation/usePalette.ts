import { createContext, useContext } from "react";

import { type Palette, PALETTES } from "@/constants/palettes";

export const PaletteContext = createContext<Palette>(PALETTES.navy);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
