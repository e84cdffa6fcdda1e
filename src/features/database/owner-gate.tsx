import type { ReactNode } from 'react';

export function OwnerGate({ children }: { children: ReactNode }) {
  return children;
}
