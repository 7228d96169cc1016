import type { User } from '@ekraah/core/entities';
import { Navigate, Route, Routes } from 'react-router';
import { AuditPage } from '../audit/AuditPage';
import { CasesPage } from '../cases/CasesPage';
import { IncidentsPage } from '../incidents/IncidentsPage';
import { SosBanner } from '../incidents/SosBanner';
import { UsersPage } from '../users/UsersPage';
import { VerificationPage } from '../verification/VerificationPage';
import './layout.css';
import { Sidebar } from './Sidebar';

export function ConsoleLayout({ reviewer }: { reviewer: User }) {
  return (
    <div className="console">
      <Sidebar reviewer={reviewer} />
      <main>
        <SosBanner />
        <Routes>
          <Route path="verification/:id?" element={<VerificationPage />} />
          <Route path="cases/:id?" element={<CasesPage />} />
          <Route path="incidents/:id?" element={<IncidentsPage />} />
          <Route path="users/:id?" element={<UsersPage />} />
          <Route path="audit/:userId?" element={<AuditPage />} />
          <Route path="*" element={<Navigate to="/verification" replace />} />
        </Routes>
      </main>
    </div>
  );
}
