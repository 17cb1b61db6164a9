import type { ReactNode } from 'react'
import { CrashGuard } from '@/ui/CrashGuard'
import { Screen } from '@/ui/Screen'

export const guardScreen = ({ children }: { children: ReactNode }) => (
  <CrashGuard Frame={Screen}>{children}</CrashGuard>
)
