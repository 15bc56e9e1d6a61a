import { type ReactElement, Suspense } from "react";

import { Spinner } from "@/components/Spinner";

export function screenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <Suspense fallback={<Spinner />}>{children}</Suspense>;
}
