import type { ReactNode } from 'react';
import { useSite } from '../../../shared/session/SessionContext';
import { AdminHome } from '../components/AdminHome';
import { WorkerHome } from '../components/WorkerHome';

export function HomeScreen(): ReactNode {
  return useSite().role === 'admin' ? <AdminHome /> : <WorkerHome />;
}
